import { DAY_MS, HOUR_MS } from '@invoicing/domain/dates';
import type { Dependencies } from '../../dependencies.ts';
import { checkBalances } from './check-balances.ts';
import { recoverLostEvents } from './recover-lost-events.ts';

export async function startReconciliationJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.scheduleJob('recover-recent-events', '*/10 * * * *', () =>
    recoverLostEvents(dependencies, 2 * HOUR_MS),
  );
  await jobQueue.scheduleJob('recover-older-events', '30 2 * * *', () => recoverLostEvents(dependencies, 7 * DAY_MS));
  await jobQueue.scheduleJob('check-balances', '45 * * * *', () => checkBalances(dependencies));
}
