import { incomeEndpoints } from '@invoicing/contract/incomes';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createIncome } from './create-income.ts';
import { deleteIncome } from './delete-income.ts';
import { getIncome, listIncomes } from './queries.ts';
import { updateIncome } from './update-income.ts';

export function registerIncomeRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...incomeEndpoints.listIncomes,
    handler: ({ session, query }) => listIncomes(database, session.profileId, query),
  });

  server.route({
    ...incomeEndpoints.createIncome,
    handler: async ({ session: { profileId }, body }) => {
      await createIncome(dependencies, profileId, body);
      return getIncome(database, profileId, body.id);
    },
  });

  server.route({
    ...incomeEndpoints.getIncome,
    handler: ({ session, params }) => getIncome(database, session.profileId, params.id),
  });

  server.route({
    ...incomeEndpoints.updateIncome,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateIncome(dependencies, profileId, params.id, body);
      return getIncome(database, profileId, params.id);
    },
  });

  server.route({
    ...incomeEndpoints.deleteIncome,
    handler: async ({ session: { profileId }, params }, reply) => {
      await deleteIncome(dependencies, profileId, params.id);
      return reply.code(204).send();
    },
  });
}
