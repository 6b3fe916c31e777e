import type { Page } from '@invoicing/contract/pagination';
import type { NewProject, Project, ProjectChanges, ProjectListQuery } from '@invoicing/contract/projects';
import { requireFound } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { containsText } from '../../database/expressions.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';

function selectProjects(database: Database, profileId: string) {
  return database
    .selectFrom('projects')
    .innerJoin('clients', 'clients.id', 'projects.clientId')
    .selectAll('projects')
    .select('clients.name as clientName')
    .where('projects.profileId', '=', profileId)
    .where('clients.profileId', '=', profileId);
}

export function listProjects(database: Database, profileId: string, query: ProjectListQuery): Promise<Page<Project>> {
  let projects = selectProjects(database, profileId);
  if (query.clientId) {
    projects = projects.where('clientId', '=', query.clientId);
  }
  if (query.status) {
    projects = projects.where('status', '=', query.status);
  }
  if (query.search) {
    projects = projects.where(containsText('projects.name', query.search));
  }
  return fetchPage(projects, sortByCreation('projects'), query);
}

export async function getProject(database: Database, profileId: string, projectId: string): Promise<Project> {
  const project = await selectProjects(database, profileId).where('projects.id', '=', projectId).executeTakeFirst();
  return requireFound(project, `projectId ${projectId}`);
}

/** Skips a project whose id exists. */
export async function insertProject(database: Database, profileId: string, project: NewProject): Promise<void> {
  await database
    .insertInto('projects')
    .values({ ...project, profileId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateProject(
  database: Database,
  profileId: string,
  projectId: string,
  changes: ProjectChanges,
): Promise<void> {
  await database
    .updateTable('projects')
    .set({ ...changes, id: projectId })
    .where('profileId', '=', profileId)
    .where('id', '=', projectId)
    .execute();
}

export async function deleteProject(database: Database, profileId: string, projectId: string): Promise<void> {
  await deleteOwnedRow(database, 'projects', profileId, projectId);
}
