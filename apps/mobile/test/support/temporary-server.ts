import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the real server on a temporary database. `scriptPath` is apps/server/dev/temporary-server.ts. */
export async function startTemporaryServer(scriptPath: string) {
  const serverProcess = spawn(process.execPath, [scriptPath], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exit;
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    const { apiUrl, consoleUrl, databaseUrl } = JSON.parse(line);
    return { apiUrl, consoleUrl, databaseUrl, stopServer };
  }
  throw new Error(`${scriptPath} exited before it was ready`);
}
