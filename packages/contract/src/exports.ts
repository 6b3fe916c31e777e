import { defineEndpoints, yearParamsSchema } from './endpoint.ts';

export const exportEndpoints = defineEndpoints({
  exportYear: {
    method: 'GET',
    url: '/exports/:year',
    schema: {
      summary: "Stream a year's records as a ZIP archive",
      params: yearParamsSchema,
      produces: ['application/zip'],
    },
  },
});
