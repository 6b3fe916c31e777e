import { creditEndpoints } from '@invoicing/contract/credits';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '../../api/hooks';

const { getTransaction, replaceAllocations, classifyCredit, answerDuplicateQuestion } = creditEndpoints;

export function useCredit(creditId: string): ApiQuery<typeof getTransaction> {
  return useApiQuery(getTransaction, { params: { id: creditId } });
}

export function useReplaceAllocations(): ApiMutation<typeof replaceAllocations> {
  return useApiMutation(replaceAllocations, { cacheAs: getTransaction });
}

export function useClassifyCredit(): ApiMutation<typeof classifyCredit> {
  return useApiMutation(classifyCredit, { cacheAs: getTransaction });
}

export function useAnswerDuplicateQuestion(): ApiMutation<typeof answerDuplicateQuestion> {
  return useApiMutation(answerDuplicateQuestion);
}
