import { clientEndpoints } from '@invoicing/contract/clients';
import { vendorEndpoints } from '@invoicing/contract/vendors';
import { z } from 'zod';
import { useSession } from './use-session';

const namedRecordSchema = z.object({ id: z.string(), name: z.string() });
const cachedRecordsSchema = z.union([
  namedRecordSchema.transform((record) => [record]),
  z
    .object({ pages: z.array(z.object({ items: z.array(namedRecordSchema) })) })
    .transform(({ pages }) => pages.flatMap((page) => page.items)),
]);

/** Returns a function that finds the name of a client or vendor in the outbox or the cache, without a request. */
export function useFindRecordName(): (id: string | null | undefined) => string | undefined {
  const { outbox, queryClient } = useSession();
  return (id) => {
    const queuedClients = outbox.getEntries().flatMap((entry) => (entry.type === 'client' ? entry.body : []));
    const cachedRecords = [
      clientEndpoints.listClients,
      clientEndpoints.getClient,
      vendorEndpoints.listVendors,
      vendorEndpoints.getVendor,
    ]
      .flatMap(({ url }) => queryClient.getQueriesData({ queryKey: [url] }))
      .flatMap(([, data]) => cachedRecordsSchema.safeParse(data).data ?? []);
    return [...queuedClients, ...cachedRecords].find((record) => record.id === id)?.name;
  };
}
