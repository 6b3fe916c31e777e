import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { createIdSchema, idSchema, nameSchema, searchSchema } from './fields.ts';
import { historySchema } from './history.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

const projectStatusSchema = z.enum(['active', 'closed']);

const projectSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  name: z.string(),
  status: projectStatusSchema,
});

export type Project = z.infer<typeof projectSchema>;

const projectDetailSchema = projectSchema.extend(historySchema.shape);
export type ProjectDetail = z.infer<typeof projectDetailSchema>;

export const projectFieldsSchema = z.object({ clientId: createIdSchema('Choose a client'), name: nameSchema });

const newProjectSchema = projectFieldsSchema.extend({ id: idSchema, status: projectStatusSchema.optional() });

export type NewProject = z.infer<typeof newProjectSchema>;

const projectChangesSchema = newProjectSchema.pick({ name: true, status: true }).partial();

export type ProjectChanges = z.infer<typeof projectChangesSchema>;

const projectListQuerySchema = pageQuerySchema.extend({
  clientId: idSchema.optional(),
  status: projectStatusSchema.optional(),
  search: searchSchema,
});

export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;

export const projectEndpoints = defineEndpoints({
  listProjects: {
    method: 'GET',
    url: '/projects',
    schema: {
      summary: 'List projects',
      querystring: projectListQuerySchema,
      response: { 200: createPageSchema(projectSchema) },
    },
  },
  createProject: {
    method: 'POST',
    url: '/projects',
    schema: { summary: 'Create a project', body: newProjectSchema, response: { 200: projectDetailSchema } },
  },
  getProject: {
    method: 'GET',
    url: '/projects/:id',
    schema: {
      summary: 'Get a project with its totals',
      params: idParamsSchema,
      response: { 200: projectDetailSchema },
    },
  },
  updateProject: {
    method: 'PATCH',
    url: '/projects/:id',
    schema: {
      summary: 'Rename, close or reopen a project',
      params: idParamsSchema,
      body: projectChangesSchema,
      response: { 200: projectDetailSchema },
    },
  },
  deleteProject: {
    method: 'DELETE',
    url: '/projects/:id',
    schema: {
      summary: 'Delete a project and unlink its invoices and expenses',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
  },
});
