import type { Page } from '@invoicing/contract/pagination';
import type { Vendor, VendorListQuery } from '@invoicing/contract/vendors';
import type { Insertable, Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { containsText } from '../../database/expressions.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';
import type { Vendors } from '../../database/schema.generated.ts';

function selectVendors(database: Database, profileId: string) {
  return database.selectFrom('vendors').selectAll().where('profileId', '=', profileId);
}

export function listVendors(database: Database, profileId: string, query: VendorListQuery): Promise<Page<Vendor>> {
  const vendors = selectVendors(database, profileId);
  return fetchPage(
    query.search ? vendors.where(containsText('name', query.search)) : vendors,
    sortByCreation('vendors'),
    query,
  );
}

export function findVendor(database: Database, profileId: string, vendorId: string): Promise<Vendor | undefined> {
  return selectVendors(database, profileId).where('id', '=', vendorId).executeTakeFirst();
}

export async function getVendor(database: Database, profileId: string, vendorId: string): Promise<Vendor> {
  return requireFound(await findVendor(database, profileId, vendorId), `vendorId ${vendorId}`);
}

/** Skips a vendor whose id exists. */
export async function insertVendor(database: Database, vendor: Insertable<Vendors>): Promise<void> {
  await database
    .insertInto('vendors')
    .values(vendor)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateVendorRow(
  database: Database,
  profileId: string,
  vendorId: string,
  changes: Updateable<Vendors>,
): Promise<void> {
  await database
    .updateTable('vendors')
    .set({ ...changes, id: vendorId })
    .where('profileId', '=', profileId)
    .where('id', '=', vendorId)
    .execute();
}

export function deleteVendor(database: Database, profileId: string, vendorId: string): Promise<void> {
  return deleteOwnedRow(database, 'vendors', profileId, vendorId);
}
