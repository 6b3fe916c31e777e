import type { NewExpense } from '@invoicing/contract/expenses';
import type { Database } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import { getNairaValue } from '../fx-rates/naira-value.ts';
import { insertExpenses } from './queries.ts';
import { resolveClientId } from './resolve-client-id.ts';

export async function createExpense(
  database: Database,
  profileId: string,
  expense: NewExpense & { isWalletFee?: boolean },
): Promise<void> {
  const clientId = await resolveClientId(database, profileId, expense);
  const nairaValue = await getNairaValue(database, expense);
  await insertExpenses(database, [
    { ...expense, ...nairaValue, profileId, clientId, source: 'external', status: 'paid' },
  ]);
  await publishEvent(database, profileId, { type: 'expense.updated' });
}
