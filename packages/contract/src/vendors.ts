import { z } from 'zod';
import { bankAccountInputSchema, bankAccountSchema } from './banks.ts';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { allowBlank, emailSchema, idSchema, nameSchema, searchSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

const vendorSchema = bankAccountSchema.extend({ id: z.string(), name: z.string(), email: z.string().nullable() });
export type Vendor = z.infer<typeof vendorSchema>;

export const vendorFieldsSchema = bankAccountInputSchema.extend({ name: nameSchema, email: allowBlank(emailSchema) });

const newVendorSchema = vendorFieldsSchema.extend({ id: idSchema });
export type NewVendor = z.infer<typeof newVendorSchema>;

const vendorChangesSchema = vendorFieldsSchema.partial();
export type VendorChanges = z.infer<typeof vendorChangesSchema>;

const vendorListQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type VendorListQuery = z.infer<typeof vendorListQuerySchema>;

export const vendorEndpoints = defineEndpoints({
  listVendors: {
    method: 'GET',
    url: '/vendors',
    schema: {
      summary: 'List vendors',
      querystring: vendorListQuerySchema,
      response: { 200: createPageSchema(vendorSchema) },
    },
  },
  createVendor: {
    method: 'POST',
    url: '/vendors',
    schema: { summary: 'Create a vendor', body: newVendorSchema, response: { 200: vendorSchema } },
  },
  getVendor: {
    method: 'GET',
    url: '/vendors/:id',
    schema: { summary: 'Get a vendor', params: idParamsSchema, response: { 200: vendorSchema } },
  },
  updateVendor: {
    method: 'PATCH',
    url: '/vendors/:id',
    schema: {
      summary: 'Update a vendor',
      params: idParamsSchema,
      body: vendorChangesSchema,
      response: { 200: vendorSchema },
    },
  },
  deleteVendor: {
    method: 'DELETE',
    url: '/vendors/:id',
    schema: {
      summary: 'Delete a vendor and unlink its expenses and transfers',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
  },
});
