import { isDeepStrictEqual } from 'node:util';
import type { Profile, ProfileChanges } from '@invoicing/contract/profile';
import { createValidationError } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { lookUpBankAccount } from '../banks/resolve-bank-account.ts';
import { lockProfile, updateProfile } from '../profile/queries.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';

function removeBlankInstructions(instructions: Profile['paymentInstructions']): Profile['paymentInstructions'] {
  return Object.fromEntries(Object.entries(instructions).filter(([, text]) => text !== ''));
}

export async function updateSettings(
  dependencies: Dependencies,
  session: Session,
  changes: ProfileChanges,
): Promise<void> {
  const { database } = dependencies;
  const { profileId } = session;
  if (changes.ownAccount !== undefined) {
    await requireTransferAuthorization(database, session);
  }
  const ownAccount = changes.ownAccount && (await lookUpBankAccount(dependencies, profileId, changes.ownAccount));

  await database.transaction().execute(async (transaction) => {
    const profile = await lockProfile(transaction, profileId);
    // A number that only rises can never repeat, whatever the prefix.
    if (changes.nextInvoiceNo !== undefined && changes.nextInvoiceNo < profile.nextInvoiceNo) {
      throw createValidationError({ nextInvoiceNo: `Enter ${profile.nextInvoiceNo} or a higher number` });
    }
    const paymentInstructions = removeBlankInstructions({
      ...profile.paymentInstructions,
      ...changes.paymentInstructions,
    });
    if (!isDeepStrictEqual(paymentInstructions, profile.paymentInstructions)) {
      await requireTransferAuthorization(transaction, session);
    }
    await updateProfile(transaction, profileId, { ...changes, ownAccount, paymentInstructions });
    await publishEvent(transaction, profileId, { type: 'profile.updated' });
  });
}
