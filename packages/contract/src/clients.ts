import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { allowBlank, emailSchema, idSchema, nameSchema, noteSchema, searchSchema, timestampSchema } from './fields.ts';
import { historySchema } from './history.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { phoneSchema } from './phone.ts';

const clientSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  isArchived: z.boolean(),
  createdAt: timestampSchema,
});

export type Client = z.infer<typeof clientSchema>;

const clientDetailSchema = clientSchema.extend(historySchema.shape);
export type ClientDetail = z.infer<typeof clientDetailSchema>;

export const clientFieldsSchema = z.object({
  name: nameSchema,
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  address: noteSchema,
});

const newClientSchema = clientFieldsSchema.extend({ id: idSchema });

export type NewClient = z.infer<typeof newClientSchema>;

const clientChangesSchema = clientFieldsSchema.extend({ isArchived: z.boolean() }).partial();

export type ClientChanges = z.infer<typeof clientChangesSchema>;

const clientListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['active', 'archived']).default('active'),
  search: searchSchema,
});

export type ClientListQuery = z.infer<typeof clientListQuerySchema>;

export const clientEndpoints = defineEndpoints({
  listClients: {
    method: 'GET',
    url: '/clients',
    schema: {
      summary: 'List clients',
      querystring: clientListQuerySchema,
      response: { 200: createPageSchema(clientSchema) },
    },
  },
  createClient: {
    method: 'POST',
    url: '/clients',
    schema: { summary: 'Create a client', body: newClientSchema, response: { 200: clientSchema } },
  },
  getClient: {
    method: 'GET',
    url: '/clients/:id',
    schema: { summary: 'Get a client with its totals', params: idParamsSchema, response: { 200: clientDetailSchema } },
  },
  updateClient: {
    method: 'PATCH',
    url: '/clients/:id',
    schema: {
      summary: 'Update or archive a client',
      params: idParamsSchema,
      body: clientChangesSchema,
      response: { 200: clientDetailSchema },
    },
  },
  deleteClient: {
    method: 'DELETE',
    url: '/clients/:id',
    schema: {
      summary: 'Delete a client that has no invoices, with its projects',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
  },
});
