import type { ExpenseFields } from '@invoicing/contract/expenses';
import { createValidationError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { getProject } from '../projects/queries.ts';

/** The expense of a project belongs to that project's client. */
export async function resolveClientId(
  database: Database,
  profileId: string,
  { clientId, projectId }: Pick<ExpenseFields, 'clientId' | 'projectId'>,
): Promise<string | null> {
  if (!projectId) {
    return clientId ?? null;
  }
  const project = await getProject(database, profileId, projectId);
  if (clientId && clientId !== project.clientId) {
    throw createValidationError({ projectId: 'This project belongs to another client' });
  }
  return project.clientId;
}
