import path from 'node:path';
import { startTemporaryServer } from '../../../server/dev/start-temporary-server';

export default async function startServer() {
  const server = await startTemporaryServer(path.join(__dirname, '../../../server'));
  process.env.TEST_API_URL = server.apiUrl;
  process.env.TEST_CONSOLE_URL = server.consoleUrl;
  process.env.TEST_DATABASE_URL = server.databaseUrl;
  globalThis.temporaryServer = server;
}
