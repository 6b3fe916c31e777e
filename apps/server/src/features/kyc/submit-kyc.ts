import type { KycRequest } from '@invoicing/contract/kyc';
import { canSubmitKyc } from '@invoicing/domain/kyc';

import { ApiError, createValidationError } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { calculateHmac } from '../../secrets.ts';
import type { Session } from '../../session.ts';
import { updateProfile } from '../profile/queries.ts';
import { findTransferPin, insertTransferPin, updateTransferPin } from '../transfer-authorization/queries.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { getWallet, lockWallet, upsertWallet } from '../wallet/queries.ts';
import { applyAccountState } from './apply-account-state.ts';
import { syncKycJob } from './sync-kyc.ts';

async function validateRequest(
  { bankingPartner, clock }: Dependencies,
  database: Database,
  session: Session,
  request: KycRequest,
): Promise<void> {
  await requireTransferAuthorization(database, session);
  const wallet = await getWallet(database, session.profileId);
  if (!canSubmitKyc(wallet, clock.now())) {
    throw new ApiError('kyc_already_submitted', `The wallet has status "${wallet.status}"`);
  }
  const { identityTypes, isBankAccountRequired } = bankingPartner.getKycRequirements();
  if (!identityTypes.includes(request.identityType)) {
    throw createValidationError({ identityType: `Use your ${identityTypes.join(' or ').toUpperCase()}` });
  }
  if (isBankAccountRequired && request.bankAccount === undefined) {
    throw createValidationError({ bankAccount: 'Enter a bank account that is linked to your BVN' });
  }
  if (wallet.status === 'none' && request.transferPin === undefined) {
    throw createValidationError({ transferPin: 'Choose a 6-digit PIN' });
  }
}

/** A resubmission keeps the PIN and its authorized session. */
async function saveSecrets(
  { config }: Dependencies,
  transaction: Transaction,
  { id, profileId }: Session,
  request: KycRequest,
): Promise<void> {
  const identityNumberHmac = calculateHmac(config.hmacSecret, profileId, request.identityNumber);
  if (request.transferPin !== undefined && (await findTransferPin(transaction, profileId)) === undefined) {
    const pinHmac = calculateHmac(config.hmacSecret, profileId, request.transferPin);
    await insertTransferPin(transaction, { profileId, pinHmac, identityNumberHmac, authorizedSessionId: id });
  } else {
    await updateTransferPin(transaction, profileId, { identityNumberHmac });
  }
}

export async function submitKyc(dependencies: Dependencies, session: Session, request: KycRequest): Promise<void> {
  const { database, bankingPartner, jobQueue, clock } = dependencies;
  const { profileId } = session;
  const { firstName, lastName, businessName, phone, taxId, identityType, identityNumber, bankAccount } = request;
  await validateRequest(dependencies, database, session, request);

  // Called within the request, because a job would store the identity number in its payload.
  const { customerId, state } = await bankingPartner.openAccount({
    profileId,
    firstName,
    lastName,
    phone,
    identityType,
    identityNumber,
    bankAccount,
  });

  await database.transaction().execute(async (transaction) => {
    const legalName = `${firstName} ${lastName}`;
    await lockWallet(transaction, { profileId });
    // Before a wallet exists, this update's row lock is what serializes concurrent requests.
    await updateProfile(transaction, profileId, { legalName, businessName, phone, taxId });
    await validateRequest(dependencies, transaction, session, request);
    await saveSecrets(dependencies, transaction, session, request);
    await upsertWallet(transaction, {
      profileId,
      holderName: legalName,
      status: 'pending',
      partnerCustomerId: customerId,
      rejectionReason: null,
      kycSubmittedAt: clock.now().toISOString(),
    });
    // The partner's event can arrive before this transaction commits, and then matches no wallet.
    await jobQueue.enqueueJob(transaction, syncKycJob, { profileId });
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  });
  await applyAccountState(dependencies, profileId, state);
}
