import { hash, randomUUID } from 'node:crypto';
import type { Outbox } from '../../src/offline/outbox';
import { openSession } from '../../src/session/open-session';
import { listItems } from '../support/api';
import { createProfile, getDate } from '../support/builders';
import { createFakeDevice, type FakeDevice } from '../support/fake-device';
import type { NetworkFault } from '../support/fakes/fake-network';
import { waitForEmptyOutbox } from '../support/storage';

const FAULTS: (NetworkFault | null)[] = ['drop-request', 'drop-response', 'drop-response', 502, null, null];
const ROUND_COUNT = 8;

function createRandomIndex(seed: number) {
  let drawCount = 0;
  return (length: number) => hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % length;
}

async function queueRelatedRecords(device: FakeDevice, outbox: Outbox) {
  const clientId = randomUUID();
  const date = getDate();
  const items = [{ description: 'Cover', quantity: '1', unitPriceMinor: 100 }];
  device.images.addImageToPick();
  const [image] = await device.images.pickImages('library', 1);

  await outbox.saveRecord({ type: 'client', body: { id: clientId, name: 'Harbour Books' } });
  await outbox.saveRecord({
    type: 'invoice',
    names: {},
    body: { id: randomUUID(), clientId, currency: 'NGN', issueDate: date, dueDate: date, items },
  });
  await outbox.saveRecord(
    {
      type: 'expense',
      names: {},
      body: { id: randomUUID(), clientId, currency: 'NGN', amountMinor: 100, date, category: 'other' },
    },
    [{ ...image, id: randomUUID() }],
  );
}

test.each([1, 2, 3])('with seed %d, every queued record reaches the server once despite faults', async (seed) => {
  const getRandomIndex = createRandomIndex(seed);
  const profile = await createProfile();
  const device = createFakeDevice();
  const startSession = () => openSession(device, { token: profile.token, profileId: profile.id }, jest.fn());
  device.network.selectFault = () => FAULTS[getRandomIndex(FAULTS.length)];

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const session = await startSession();
    await queueRelatedRecords(device, session.outbox);
    session.stopSession();
  }
  device.network.selectFault = () => null;
  const session = await startSession();
  await waitForEmptyOutbox(device);
  session.stopSession();

  expect({
    clientCount: (await listItems(profile, '/clients')).length,
    invoiceCount: (await listItems(profile, '/invoices')).length,
    imageCounts: (await listItems(profile, '/expenses')).map(({ images }) => images.length),
  }).toEqual({ clientCount: ROUND_COUNT, invoiceCount: ROUND_COUNT, imageCounts: Array(ROUND_COUNT).fill(1) });
});
