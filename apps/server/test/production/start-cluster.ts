import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { startSmtpInbox } from '../../dev/smtp-inbox.ts';
import { createDatabase } from '../../src/database/database.ts';
import { createLogger } from '../../src/logger.ts';
import { generateToken } from '../../src/secrets.ts';
import { startPaystackSimulator } from '../paystack/simulator/paystack-simulator.ts';
import { buildSignatureHeaders, SECRET_KEY, SIGNING_SECRET } from '../paystack/simulator/signature.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');

/** Runs an entry point under src/ with exactly `environment`. */
export function runEntryPoint([fileName, ...commandArguments], environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [path.join(SOURCE_DIRECTORY, fileName), ...commandArguments],
      { env: environment, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

async function startServerProcess(environment, logLines) {
  const child = spawn(process.execPath, [path.join(SOURCE_DIRECTORY, 'main.ts')], { env: environment });
  const exit = once(child, 'close');
  const { promise: listeningUrl, resolve, reject } = Promise.withResolvers();
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => {
      logLines.push(line);
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
  }
  void exit.then(() => reject(new Error(`The server exited before it listened:\n${logLines.slice(-20).join('\n')}`)));

  async function stopServer(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  return { url: await listeningUrl, stopServer };
}

/** Starts two production servers at once on one empty database, with the Paystack simulator and an SMTP inbox. */
export async function startCluster(postgresUrl, environmentOverrides = {}) {
  await using resources = new AsyncDisposableStack();
  const databaseUrl = resources.adopt(await createTemporaryDatabase(postgresUrl), dropDatabase);
  const simulator = resources.adopt(await startPaystackSimulator(), ({ close }) => close());
  const inbox = resources.adopt(await startSmtpInbox(), ({ close }) => close());
  const database = resources.use(createDatabase(`${databaseUrl}?application_name=test`, createLogger('silent')));
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_BASE_URL: 'https://pay.example.com',
    MEDIA_DIRECTORY: resources.use(fs.mkdtempDisposableSync(path.join(os.tmpdir(), 'invoicing-media-'))).path,
    HMAC_SECRET: generateToken(),
    SMTP_URL: inbox.url,
    MAIL_FROM_ADDRESS: 'no-reply@example.com',
    PAYSTACK_BASE_URL: simulator.baseUrl,
    PAYSTACK_SECRET_KEY: SECRET_KEY,
    PAYSTACK_WEBHOOK_SECRET: SIGNING_SECRET,
    ...environmentOverrides,
  };

  const logLines = [];
  const servers = [];
  async function startServer(index) {
    servers[index] = await startServerProcess(environment, logLines);
  }
  resources.defer(() => Promise.all(servers.map((server) => server.stopServer('SIGKILL'))));
  await Promise.all([0, 1].map(startServer));

  async function deliverEvent(server, event) {
    const body = JSON.stringify(event);
    const response = await fetch(`${server.url}/bank/webhook`, {
      method: 'POST',
      body,
      headers: buildSignatureHeaders(body),
    });
    await response.arrayBuffer();
    return response.status;
  }

  const startedResources = resources.move();
  return {
    environment,
    database,
    simulator,
    inbox,
    servers,
    logLines,
    startServer,
    deliverEvent,
    stopCluster: () => startedResources.disposeAsync(),
  };
}
