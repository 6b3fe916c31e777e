import { sql } from 'kysely';
import { afterAll, expect, inject, test } from 'vitest';
import { subscribeToEvents } from '../support/events.ts';
import { createHttpClient, repeatConcurrently } from '../support/http-client.ts';
import { openWallet } from './open-wallet.ts';
import { runEntryPoint, startCluster } from './start-cluster.ts';

const RATE_LIMIT = 40;

const cluster = await startCluster(inject('templateUrl'), {
  RATE_LIMIT_PER_MINUTE: RATE_LIMIT,
  TRUST_PROXY: '127.0.0.1',
});
afterAll(cluster.stopCluster);
const { servers, simulator, environment } = cluster;

function deliverCredit({ accountNumber }) {
  simulator.receiveCredit({ accountNumber, amountKobo: 10_000_00 });
  return cluster.deliverEvent(servers[0], simulator.events.pop());
}

function readWallet({ token }) {
  return createHttpClient(servers[0].url, token).get('/wallet');
}

async function requestHealthFrom(address) {
  return (await fetch(`${servers[1].url}/health`, { headers: { 'x-forwarded-for': address } })).status;
}

test('without configuration the server names every missing variable', async () => {
  const { exitCode, output } = await runEntryPoint(['main.ts'], {});

  expect([exitCode, output.match(/\w+(?=: is missing)/g)]).toEqual([
    1,
    [
      'DATABASE_URL',
      'PUBLIC_BASE_URL',
      'MEDIA_DIRECTORY',
      'HMAC_SECRET',
      'SMTP_URL',
      'MAIL_FROM_ADDRESS',
      'PAYSTACK_BASE_URL',
      'PAYSTACK_SECRET_KEY',
    ],
  ]);
});

test('a webhook to one process updates a WebSocket on the other', async () => {
  const user = await openWallet(cluster);
  const { events } = await subscribeToEvents(servers[1].url, user.token);

  await deliverCredit(user);

  await expect.poll(() => events).toContainEqual({ type: 'wallet.updated' });
});

test('events cross processes again after the LISTEN connection is cut', async () => {
  const user = await openWallet(cluster);
  const { events } = await subscribeToEvents(servers[1].url, user.token);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'event-listener'`.execute(cluster.database);
  await expect.poll(() => events.filter(({ type }) => type === 'connection.ready')).toHaveLength(2);

  await deliverCredit(user);

  await expect.poll(() => events.at(-1)).toEqual({ type: 'wallet.updated' });
});

test('the rate limit applies to the address that a trusted proxy forwards', async () => {
  await repeatConcurrently(RATE_LIMIT, () => requestHealthFrom('203.0.113.1'));

  expect([await requestHealthFrom('203.0.113.1'), await requestHealthFrom('203.0.113.2')]).toEqual([429, 200]);
});

test('the webhook is exempt from the rate limit', async () => {
  const statuses = await repeatConcurrently(RATE_LIMIT + 1, () => cluster.deliverEvent(servers[1], { event: 'other' }));

  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('the reconcile command records a credit whose webhook was lost', async () => {
  const user = await openWallet(cluster);
  simulator.receiveCredit({ accountNumber: user.accountNumber, amountKobo: 10_000_00 });

  const { exitCode } = await runEntryPoint(['cli/reconcile.ts'], environment);

  expect([exitCode, (await readWallet(user)).balanceKobo]).toEqual([0, 9_900_00]);
});

test('the freeze command freezes a wallet', async () => {
  const user = await openWallet(cluster);

  await runEntryPoint(['cli/set-wallet-status.ts', 'frozen', user.accountNumber], environment);

  expect((await readWallet(user)).status).toBe('frozen');
});

test('SIGTERM ends a server that has an open WebSocket with exit code 0', async () => {
  await cluster.startServer(2);
  await subscribeToEvents(servers[2].url, (await openWallet(cluster)).token);

  expect(await servers[2].stopServer('SIGTERM')).toBe(0);
});
