import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts dev/temporary-server.ts in another process. serverDirectory is a parameter because Jest has no import.meta. */
export async function startTemporaryServer(serverDirectory, serverArguments = []) {
  const nodeArguments = ['--env-file-if-exists=../../.env', 'dev/temporary-server.ts', ...serverArguments];
  const serverProcess = spawn(process.execPath, nodeArguments, {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exit;
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    return { ...JSON.parse(line), processId: serverProcess.pid, stopServer };
  }
  throw new Error('dev/temporary-server.ts exited before it was ready');
}
