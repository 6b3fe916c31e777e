import type { BankAccount } from '@invoicing/contract/banks';
import type { VendorChanges } from '@invoicing/contract/vendors';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { lookUpBankAccount } from '../banks/resolve-bank-account.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { getVendor, updateVendorRow } from './queries.ts';

export async function updateVendor(
  dependencies: Dependencies,
  session: Session,
  vendorId: string,
  changes: VendorChanges,
): Promise<void> {
  const { database } = dependencies;
  const { profileId } = session;
  const vendor = await getVendor(database, profileId, vendorId);
  const { bankCode = vendor.bankCode, accountNumber = vendor.accountNumber, ...contactChanges } = changes;

  let account: BankAccount | undefined;
  if (bankCode !== vendor.bankCode || accountNumber !== vendor.accountNumber) {
    await requireTransferAuthorization(database, session);
    account = await lookUpBankAccount(dependencies, profileId, { bankCode, accountNumber });
  }
  await updateVendorRow(database, profileId, vendorId, { ...contactChanges, ...account });
  await publishEvent(database, profileId, { type: 'vendor.updated' });
}
