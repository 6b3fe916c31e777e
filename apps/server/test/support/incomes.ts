import { randomUUID } from 'node:crypto';
import { TODAY } from './fake-clock.ts';

export function buildIncome(overrides) {
  return { id: randomUUID(), amountMinor: 100_000_00, currency: 'NGN', date: TODAY, ...overrides };
}

export function createIncome(profile, overrides) {
  return profile.post('/incomes', buildIncome(overrides));
}

export async function getIncomeKobo(profile) {
  return (await profile.get('/tax/2027')).incomeKobo;
}
