import type { Dependencies } from './dependencies.ts';

/** Later signals are ignored, because npm forwards the signal that the terminal has already sent. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

/** The running jobs finish first, because they use the database. */
export async function closeDependencies({ jobQueue, database }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await database.destroy();
}
