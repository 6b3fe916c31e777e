import { creditEndpoints } from '@invoicing/contract/credits';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { answerDuplicateQuestion } from './answer-duplicate-question.ts';
import { classifyCredit } from './classify-credit.ts';
import { getTransactionDetail } from './get-transaction-details.ts';
import { replaceAllocations } from './replace-allocations.ts';

export function registerCreditRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...creditEndpoints.getTransaction,
    handler: ({ session, params }) => getTransactionDetail(database, session.profileId, params.id),
  });

  server.route({
    ...creditEndpoints.replaceAllocations,
    handler: async ({ session: { profileId }, params, body }) => {
      await replaceAllocations(dependencies, profileId, params.id, body.allocations);
      return getTransactionDetail(database, profileId, params.id);
    },
  });

  server.route({
    ...creditEndpoints.classifyCredit,
    handler: async ({ session: { profileId }, params, body }) => {
      await classifyCredit(dependencies, profileId, params.id, body.creditType);
      return getTransactionDetail(database, profileId, params.id);
    },
  });

  server.route({
    ...creditEndpoints.answerDuplicateQuestion,
    handler: async ({ session, params, body }, reply) => {
      await answerDuplicateQuestion(dependencies, session.profileId, params.id, body.isSameMoney);
      return reply.code(204).send();
    },
  });
}
