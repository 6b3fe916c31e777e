import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { z } from 'zod';

/** Those of `npm start`, so that the benchmark measures the same memory use. */
const HEAP_FLAGS = ['--max-semi-space-size=16', '--heap-growing-percent=30'];

const addressesSchema = z.object({
  apiUrl: z.string(),
  consoleUrl: z.string(),
  databaseUrl: z.string(),
  signingSecret: z.string(),
});

export interface TemporaryServer extends z.infer<typeof addressesSchema> {
  processId: number | undefined;
  stopServer: () => Promise<void>;
}

/** Starts dev/temporary-server.ts in another process. serverDirectory is a parameter because Jest has no import.meta. */
export async function startTemporaryServer(
  serverDirectory: string,
  serverArguments: string[] = [],
): Promise<TemporaryServer> {
  const nodeArguments = [
    ...HEAP_FLAGS,
    '--env-file-if-exists=../../.env',
    'dev/temporary-server.ts',
    ...serverArguments,
  ];
  const serverProcess = spawn(process.execPath, nodeArguments, {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stopServer(): Promise<void> {
    serverProcess.kill();
    await exit;
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    return { ...addressesSchema.parse(JSON.parse(line)), processId: serverProcess.pid, stopServer };
  }
  throw new Error('dev/temporary-server.ts exited before it was ready');
}
