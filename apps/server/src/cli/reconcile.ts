import { DAY_MS } from '@invoicing/domain/dates';
import { z } from 'zod';
import { environmentSchema, readEnvironmentOrExit } from '../environment.ts';
import { checkBalances } from '../features/reconciliation/check-balances.ts';
import { recoverLostEvents } from '../features/reconciliation/recover-lost-events.ts';
import { createProductionDependencies } from '../production-dependencies.ts';
import { closeDependencies } from '../shutdown.ts';

const dayCount = z.coerce.number().int().min(1).max(3650).default(7).safeParse(process.argv[2]).data;
if (dayCount === undefined) {
  console.error('Usage: npm run reconcile -- [DAYS_OF_CREDITS]');
  process.exit(2);
}

const dependencies = await createProductionDependencies(readEnvironmentOrExit(environmentSchema));
try {
  const failureCount = await recoverLostEvents(dependencies, dayCount * DAY_MS);
  const areBalancesValid = await checkBalances(dependencies);
  dependencies.logger.info({ failureCount, areBalancesValid }, 'The reconciliation finished');
  process.exitCode = failureCount === 0 && areBalancesValid ? 0 : 1;
} finally {
  await closeDependencies(dependencies);
}
