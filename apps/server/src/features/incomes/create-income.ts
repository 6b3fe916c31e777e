import type { NewIncome } from '@invoicing/contract/incomes';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getNairaValue } from '../fx-rates/naira-value.ts';
import { insertIncomes } from './queries.ts';

export async function createIncome({ database }: Dependencies, profileId: string, income: NewIncome): Promise<void> {
  await insertIncomes(database, [{ ...income, ...(await getNairaValue(database, income)), profileId }]);
  await publishEvent(database, profileId, { type: 'income.updated' });
}
