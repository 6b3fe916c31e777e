import { z } from 'zod';

import type { ApiClient } from './api-client.ts';

export async function getBalanceKobo(apiClient: ApiClient): Promise<number> {
  const { data: balances } = await apiClient.sendRequest({
    method: 'GET',
    path: '/balance',
    responseSchema: z.object({ data: z.array(z.object({ currency: z.string(), balance: z.int() })) }),
  });
  return balances.find(({ currency }) => currency === 'NGN')?.balance ?? 0;
}
