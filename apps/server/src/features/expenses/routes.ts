import { expenseEndpoints } from '@invoicing/contract/expenses';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createExpense } from './create-expense.ts';
import { deleteExpense } from './delete-expense.ts';
import { keepExpense } from './keep-expense.ts';
import { getExpense, listExpenses } from './queries.ts';
import { updateExpense } from './update-expense.ts';

export function registerExpenseRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...expenseEndpoints.listExpenses,
    handler: ({ session, query }) => listExpenses(database, session.profileId, query),
  });

  server.route({
    ...expenseEndpoints.createExpense,
    handler: async ({ session: { profileId }, body }) => {
      await createExpense(database, profileId, body);
      return getExpense(database, profileId, body.id);
    },
  });

  server.route({
    ...expenseEndpoints.getExpense,
    handler: ({ session, params }) => getExpense(database, session.profileId, params.id),
  });

  server.route({
    ...expenseEndpoints.updateExpense,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateExpense(dependencies, profileId, params.id, body);
      return getExpense(database, profileId, params.id);
    },
  });

  server.route({
    ...expenseEndpoints.keepExpense,
    handler: async ({ session: { profileId }, params }) => {
      await keepExpense(dependencies, profileId, params.id);
      return getExpense(database, profileId, params.id);
    },
  });

  server.route({
    ...expenseEndpoints.deleteExpense,
    handler: async ({ session, params }, reply) => {
      await deleteExpense(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
