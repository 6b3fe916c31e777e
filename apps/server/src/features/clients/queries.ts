import type { Client, ClientChanges, ClientListQuery, NewClient } from '@invoicing/contract/clients';
import type { Page } from '@invoicing/contract/pagination';
import { ApiError, requireFound } from '../../api-error.ts';
import { type Database, isForeignKeyViolation } from '../../database/database.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { containsText } from '../../database/expressions.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';

function selectClients(database: Database, profileId: string) {
  return database.selectFrom('clients').selectAll().where('profileId', '=', profileId);
}

export function listClients(database: Database, profileId: string, query: ClientListQuery): Promise<Page<Client>> {
  let clients = selectClients(database, profileId).where('isArchived', '=', query.status === 'archived');
  if (query.search) {
    clients = clients.where(containsText('name', query.search));
  }
  return fetchPage(clients, sortByCreation('clients'), query);
}

export async function getClient(database: Database, profileId: string, clientId: string): Promise<Client> {
  const client = await selectClients(database, profileId).where('id', '=', clientId).executeTakeFirst();
  return requireFound(client, `clientId ${clientId}`);
}

/** Skips a client whose id exists. */
export async function insertClients(
  database: Database,
  profileId: string,
  clients: NewClient[],
  now: Date,
): Promise<void> {
  await database
    .insertInto('clients')
    .values(clients.map((client) => ({ ...client, profileId, createdAt: now.toISOString() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateClient(
  database: Database,
  profileId: string,
  clientId: string,
  changes: ClientChanges,
): Promise<void> {
  // Setting id keeps the statement valid when `changes` is empty.
  await database
    .updateTable('clients')
    .set({ ...changes, id: clientId })
    .where('profileId', '=', profileId)
    .where('id', '=', clientId)
    .execute();
}

export async function deleteClient(database: Database, profileId: string, clientId: string): Promise<void> {
  try {
    await deleteOwnedRow(database, 'clients', profileId, clientId);
  } catch (error) {
    // Every other foreign key to clients cascades or is set to null.
    throw isForeignKeyViolation(error)
      ? new ApiError('client_has_invoices', `clientId ${clientId} has invoices and can only be archived`)
      : error;
  }
}
