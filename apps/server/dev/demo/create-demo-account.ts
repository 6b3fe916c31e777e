import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.ts';
import { insertSession } from '../../src/features/auth/session-queries.ts';
import { insertClients } from '../../src/features/clients/queries.ts';
import { submitKyc } from '../../src/features/kyc/submit-kyc.ts';
import { upsertProfile } from '../../src/features/profile/queries.ts';
import { insertProject } from '../../src/features/projects/queries.ts';
import { updateSettings } from '../../src/features/settings/update-settings.ts';
import { createVendor } from '../../src/features/vendors/create-vendor.ts';
import { getWallet } from '../../src/features/wallet/queries.ts';
import { generateToken, hashToken } from '../../src/secrets.ts';
import type { Session } from '../../src/session.ts';
import type { DevDependencies } from '../start-dev-server.ts';
import { DEMO_CLIENTS, DEMO_EMAIL, DEMO_PIN, DEMO_VENDORS } from './demo-records.ts';

export interface DemoAccount {
  session: Session;
  accountNumber: string;
  clients: ((typeof DEMO_CLIENTS)[number] & { clientId: string; projectId: string })[];
  vendors: ((typeof DEMO_VENDORS)[number] & { vendorId: string })[];
}

async function signIn({ database, clock }: Dependencies): Promise<Session> {
  const session = { id: randomUUID(), profileId: await upsertProfile(database, DEMO_EMAIL, clock.now()) };
  const createdAt = new Date().toISOString();
  await insertSession(database, {
    ...session,
    tokenHash: hashToken(generateToken()),
    createdAt,
    lastUsedAt: createdAt,
  });
  return session;
}

export async function createDemoAccount(dependencies: DevDependencies): Promise<DemoAccount> {
  const { database, bankingPartner, clock } = dependencies;
  const session = await signIn(dependencies);
  const { profileId } = session;
  await submitKyc(dependencies, session, {
    firstName: 'Adaeze',
    lastName: 'Nwosu',
    businessName: 'Kora Studio',
    phone: '+2348031234567',
    taxId: '2512345678901',
    identityType: 'bvn',
    identityNumber: '22233340002',
    transferPin: DEMO_PIN,
  });
  await bankingPartner.decideKyc(profileId, 'active');
  await updateSettings(dependencies, session, {
    address: '8 Herbert Macaulay Way, Yaba, Lagos',
    ownAccount: { bankCode: '057', accountNumber: '9034418820' },
    paymentInstructions: { USD: 'Adaeze Nwosu\nZenith Bank domiciliary account 5070012345\nSWIFT ZEIBNGLA' },
  });

  const clients = DEMO_CLIENTS.map((client) => ({ ...client, clientId: randomUUID(), projectId: randomUUID() }));
  for (const { clientId, projectId, name, email, address, projectName } of clients) {
    await insertClients(database, profileId, [{ id: clientId, name, email, address }], clock.now());
    await insertProject(database, profileId, { id: projectId, clientId, name: projectName });
  }
  const vendors = DEMO_VENDORS.map((vendor) => ({ ...vendor, vendorId: randomUUID() }));
  for (const { vendorId, name, bankCode, accountNumber } of vendors) {
    await createVendor(dependencies, session, { id: vendorId, name, bankCode, accountNumber });
  }
  return { session, clients, vendors, accountNumber: (await getWallet(database, profileId)).accountNumber ?? '' };
}
