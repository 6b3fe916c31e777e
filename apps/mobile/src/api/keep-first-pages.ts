import { z } from 'zod';

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Truncates the data of an infinite query to `pageCount` pages. Returns shorter or other `data` unchanged. */
export function keepFirstPages(data: unknown, pageCount: number): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (pagedData === undefined || pagedData.pages.length <= pageCount) {
    return data;
  }
  return { pages: pagedData.pages.slice(0, pageCount), pageParams: pagedData.pageParams.slice(0, pageCount) };
}
