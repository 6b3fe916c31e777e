import { type ProjectDetail, projectEndpoints } from '@invoicing/contract/projects';
import type { Database } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getHistory } from '../history/get-history.ts';
import { deleteProject, getProject, insertProject, listProjects, updateProject } from './queries.ts';

async function getProjectDetail(database: Database, profileId: string, projectId: string): Promise<ProjectDetail> {
  const [project, history] = await Promise.all([
    getProject(database, profileId, projectId),
    getHistory(database, profileId, { projectId }),
  ]);
  return { ...project, ...history };
}

export function registerProjectRoutes(server: Server, { database }: Dependencies): void {
  server.route({
    ...projectEndpoints.listProjects,
    handler: ({ session, query }) => listProjects(database, session.profileId, query),
  });

  server.route({
    ...projectEndpoints.createProject,
    handler: async ({ session: { profileId }, body }) => {
      await insertProject(database, profileId, body);
      await publishEvent(database, profileId, { type: 'project.updated' });
      return getProjectDetail(database, profileId, body.id);
    },
  });

  server.route({
    ...projectEndpoints.getProject,
    handler: ({ session, params }) => getProjectDetail(database, session.profileId, params.id),
  });

  server.route({
    ...projectEndpoints.updateProject,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateProject(database, profileId, params.id, body);
      await publishEvent(database, profileId, { type: 'project.updated' });
      return getProjectDetail(database, profileId, params.id);
    },
  });

  server.route({
    ...projectEndpoints.deleteProject,
    handler: async ({ session: { profileId }, params }, reply) => {
      await deleteProject(database, profileId, params.id);
      await publishEvent(database, profileId, { type: 'project.updated' });
      return reply.code(204).send();
    },
  });
}
