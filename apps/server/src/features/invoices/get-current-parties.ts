import type { InvoiceParties } from '@invoicing/contract/invoices';

import type { Database } from '../../database/database.ts';
import { getClient } from '../clients/queries.ts';
import { getProfile } from '../profile/queries.ts';

/** Returns the details that sending an invoice now would copy onto it. */
export async function getCurrentParties(
  database: Database,
  profileId: string,
  clientId: string,
): Promise<InvoiceParties> {
  const { businessName, legalName, email, phone, address, taxId, registrationNumber } = await getProfile(
    database,
    profileId,
  );
  const client = await getClient(database, profileId, clientId);
  return {
    supplier: { name: businessName ?? legalName ?? email, email, phone, address, taxId, registrationNumber },
    client: { name: client.name, email: client.email, phone: client.phone, address: client.address },
  };
}
