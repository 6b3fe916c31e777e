import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { getLagosDate } from '@invoicing/domain/dates';
import { sql } from 'kysely';
import { FAULTS } from '../paystack/simulator/faults.ts';
import { openWallet } from '../production/open-wallet.ts';
import { runEntryPoint, startCluster } from '../production/start-cluster.ts';
import { createHttpClient, repeatConcurrently } from '../support/http-client.ts';
import { checkInvariants } from './check-invariants.ts';
import { OPERATIONS } from './operations.ts';
import { createRandom } from './random.ts';

const WORKER_COUNT = 8;
/** Keeps each user's receipts within the daily e-mail quota. */
const OPERATIONS_PER_USER = 200;
const RECOVERY_TIMEOUT_MS = 240_000;

async function createUser(cluster) {
  const user = await openWallet(cluster);
  const apiClient = createHttpClient(cluster.servers[0].url, user.token);
  const date = getLagosDate(new Date());
  const { id: clientId } = await apiClient.post('/clients', {
    id: randomUUID(),
    name: 'Lagoon Media',
    email: 'client@example.com',
  });
  const invoices = await repeatConcurrently(3, async (index) => {
    const items = [{ description: 'Retainer', quantity: '1', unitPriceMinor: 200_000_00 }];
    const { id } = await apiClient.post('/invoices', {
      id: randomUUID(),
      clientId,
      currency: index === 0 ? 'USD' : 'NGN',
      issueDate: date,
      dueDate: date,
      vatRate: '0.075',
      items,
    });
    return apiClient.post(`/invoices/${id}/send`, { channel: 'link' });
  });
  return { ...user, invoices, acceptedTransferIds: new Set() };
}

async function restartServer(cluster, index) {
  const exitCode = await cluster.servers[index].stopServer('SIGKILL');
  assert.equal(
    exitCode,
    null,
    `A server crashed:\n${cluster.logLines.filter((line) => !line.startsWith('{')).join('\n')}`,
  );
  await cluster.startServer(index);
}

function terminateConnections({ database }) {
  return sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and application_name <> 'test'`.execute(
    database,
  );
}

/** Runs operationCount operations, among which the database connections are terminated and one server is killed. */
async function runRound(cluster, users, random, operationCount) {
  const steps = Array.from({ length: operationCount }, () => {
    const runOperation = random.pickItem(OPERATIONS);
    const context = { cluster, user: random.pickItem(users), random: createRandom(random.getInteger(2 ** 32)) };
    // Under faults any request may fail. The invariants decide whether that did harm.
    return () => Promise.try(runOperation, context).catch(() => undefined);
  });
  steps.splice(Math.floor(operationCount * 0.8), 0, () => restartServer(cluster, random.getInteger(2)));
  steps.splice(Math.floor(operationCount * 0.4), 0, () => terminateConnections(cluster));

  cluster.inbox.setAvailable(false);
  steps.splice(Math.floor(operationCount * 0.3), 0, () => cluster.inbox.setAvailable(true));
  const remainingSteps = steps.values();
  await repeatConcurrently(WORKER_COUNT, async () => {
    for (const runStep of remainingSteps) {
      await runStep();
    }
  });
}

/** Lets the partner finish its work and retry its webhooks, and skips the jobs' backoff delays, until no job is left. */
async function waitForRecovery(cluster) {
  const { simulator, database, servers } = cluster;
  const signal = AbortSignal.timeout(RECOVERY_TIMEOUT_MS);
  let unfinishedJobs;
  do {
    await setTimeout(500, null, { signal });
    for (const { reference } of [...simulator.transfers.values()].filter(({ status }) => status === 'pending')) {
      simulator.settleTransfer(reference, 'success');
    }
    for (const [index, event] of simulator.events.splice(0).entries()) {
      assert.equal(await cluster.deliverEvent(servers[index % 2], event), 200);
    }
    await sql`update pgboss.job set start_after = now() where state < 'active' and start_after > now()`.execute(
      database,
    );
    unfinishedJobs = await sql`select from pgboss.job where state <= 'active' and name !~ '^__pgboss__'`.execute(
      database,
    );
  } while (unfinishedJobs.rows.length > 0);
}

/** Throws when an invariant is violated. Returns the counts of what happened. */
export async function runSimulation(postgresUrl, { seed, operationCount, killCount }) {
  const cluster = await startCluster(postgresUrl, { PAYSTACK_TIMEOUT_MS: '1000', RATE_LIMIT_PER_MINUTE: '1000000' });
  const { simulator } = cluster;
  try {
    const users = [];
    while (users.length * OPERATIONS_PER_USER < operationCount) {
      users.push(await createUser(cluster));
    }

    const faultRandom = createRandom(`faults:${seed}`);
    simulator.setFaultChooser((route) =>
      faultRandom.isChosen(route === 'GET /bank/resolve' ? 2 : 15) ? faultRandom.pickItem(FAULTS) : null,
    );
    for (let round = 0; round < killCount; round += 1) {
      await runRound(cluster, users, createRandom(`${seed}:${round}`), Math.ceil(operationCount / killCount));
    }

    simulator.setFaultChooser(() => null);
    await waitForRecovery(cluster);
    const reconciliation = await runEntryPoint(['cli/reconcile.ts'], {
      ...cluster.environment,
      PAYSTACK_TIMEOUT_MS: '30000',
    });
    cluster.logLines.push(...reconciliation.output.split('\n'));
    await waitForRecovery(cluster);

    await checkInvariants(cluster, users);
    assert.equal(reconciliation.exitCode, 0, 'the reconciliation finds no discrepancy');
    const transfersByStatus = Map.groupBy(simulator.transfers.values(), ({ status }) => status);
    return {
      creditCount: simulator.transactions.length,
      transferCounts: Object.fromEntries(
        [...transfersByStatus].map(([status, transfers]) => [status, transfers.length]),
      ),
    };
  } finally {
    await cluster.stopCluster();
  }
}
