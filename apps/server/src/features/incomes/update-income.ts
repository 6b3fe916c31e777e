import type { IncomeFields } from '@invoicing/contract/incomes';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getEditedNairaValue } from '../fx-rates/naira-value.ts';
import { lockIncome, updateIncomeRow } from './queries.ts';

export async function updateIncome(
  { database }: Dependencies,
  profileId: string,
  incomeId: string,
  changes: Partial<IncomeFields>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const income = await lockIncome(transaction, profileId, incomeId);
    const nairaValue = await getEditedNairaValue(transaction, income, changes);
    await updateIncomeRow(transaction, profileId, incomeId, { ...changes, ...nairaValue });
    await publishEvent(transaction, profileId, { type: 'income.updated' });
  });
}
