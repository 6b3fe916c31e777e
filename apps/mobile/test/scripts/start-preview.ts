import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { launchChromium } from '../../../server/test/support/chromium.ts';
import { startTemporaryServer } from '../../../server/dev/start-temporary-server.ts';

const PREVIEW_URL = 'http://localhost:8082';

async function exportPreview(apiUrl, outputDirectory) {
  // Metro's cache key omits EXPO_PUBLIC_API_URL, so this build gets a cache of its own.
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', path.join(outputDirectory, 'web')],
    {
      cwd: path.join(import.meta.dirname, '../../dev'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: outputDirectory },
    },
  );
}

/** Builds the browser preview, and starts Chromium and a server that has the demo account. */
export async function startPreview() {
  await using resources = new AsyncDisposableStack();
  const server = await startTemporaryServer(path.join(import.meta.dirname, '../../../server'), ['--demo']);
  resources.defer(server.stopServer);
  const { path: outputDirectory } = resources.use(
    fs.mkdtempDisposableSync(path.join(os.tmpdir(), 'invoicing-preview-')),
  );
  await exportPreview(server.apiUrl, outputDirectory);
  const browser = resources.use(await launchChromium());

  async function openPage(contextOptions) {
    const context = await browser.newContext({
      baseURL: PREVIEW_URL,
      permissions: ['local-network-access'],
      ...contextOptions,
    });
    await context.route(`${PREVIEW_URL}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: path.join(outputDirectory, 'web', path.extname(pathname) ? decodeURIComponent(pathname) : 'index.html'),
      });
    });
    return context.newPage();
  }

  async function signIn(page, email) {
    await page.goto('/');
    await page.getByLabel('E-mail').fill(email);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByText('Check your e-mail').waitFor();
    const { items } = await (await fetch(`${server.consoleUrl}/emails?to=${email}`)).json();
    await page.getByLabel('6-digit code').fill(items[0].subject.slice(0, 6));
    await page.getByText('Check your e-mail').waitFor({ state: 'detached' });
  }

  const startedResources = resources.move();
  return { ...server, openPage, signIn, stopPreview: () => startedResources.disposeAsync() };
}
