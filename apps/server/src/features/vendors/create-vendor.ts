import type { NewVendor } from '@invoicing/contract/vendors';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { lookUpBankAccount } from '../banks/resolve-bank-account.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { findVendor, insertVendor } from './queries.ts';

export async function createVendor(dependencies: Dependencies, session: Session, newVendor: NewVendor): Promise<void> {
  const { database } = dependencies;
  const { profileId } = session;
  await requireTransferAuthorization(database, session);
  if ((await findVendor(database, profileId, newVendor.id)) === undefined) {
    const account = await lookUpBankAccount(dependencies, profileId, newVendor);
    await insertVendor(database, { ...newVendor, ...account, profileId });
    await publishEvent(database, profileId, { type: 'vendor.updated' });
  }
}
