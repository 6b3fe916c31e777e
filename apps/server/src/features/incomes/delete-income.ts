import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { restoreDuplicateCredit } from '../duplicate-questions/restore-duplicate-credit.ts';
import { deleteIncomeRow } from './queries.ts';

export async function deleteIncome({ database }: Dependencies, profileId: string, incomeId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await restoreDuplicateCredit(transaction, profileId, incomeId);
    await deleteIncomeRow(transaction, profileId, incomeId);
    await publishEvent(transaction, profileId, { type: 'income.updated' });
  });
}
