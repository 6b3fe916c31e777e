// Writes PNGs of every screen to screenshots/<account>-<width>-<color scheme>/.

import { addExtremeRecords } from './add-extreme-records.ts';
import { EMPTY_SCREENS, listScreens } from './list-screens.ts';
import { startPreview } from './start-preview.ts';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 150;

async function saveScreenshots(page, accountName, screenName) {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark']) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${accountName}-${viewport.width}-${colorScheme}/${screenName}.png` });
    }
  }
}

async function visitScreens(page, accountName, screens) {
  for (const { name, url, prepareScreen } of screens) {
    await page.goto(url, { waitUntil: 'networkidle' });
    await prepareScreen?.(page);
    await saveScreenshots(page, accountName, name);
  }
}

async function openAccount(preview, accountName) {
  const page = await preview.openPage({ deviceScaleFactor: 2 });
  page.on('pageerror', (error) => console.error(page.url(), error));
  await visitScreens(page, accountName, [{ name: 'welcome', url: '/' }]);
  await preview.signIn(page, `${accountName}@example.com`);
  return { page, credentials: JSON.parse(await page.evaluate('localStorage.credentials')) };
}

async function captureFilledAccount(preview, accountName, addRecords) {
  const { page, credentials } = await openAccount(preview, accountName);
  await addRecords?.(preview, credentials);
  await visitScreens(page, accountName, await listScreens(preview.apiUrl, credentials.token));
}

async function captureEmptyAccount(preview) {
  const { page } = await openAccount(preview, 'empty');
  await visitScreens(page, 'empty', EMPTY_SCREENS);

  await page.route(`${preview.apiUrl}/**`, (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.goto('/settings/sessions');
  await saveScreenshots(page, 'empty', 'state-loading');
  await page.getByText("We couldn't load this").waitFor();
  await saveScreenshots(page, 'empty', 'state-error');
  await page.route(`${preview.apiUrl}/**`, (route) => route.abort());
  await visitScreens(page, 'empty', [{ name: 'state-offline', url: '/' }]);
}

const preview = await startPreview();
try {
  await Promise.all([
    captureFilledAccount(preview, 'demo'),
    captureFilledAccount(preview, 'extreme', addExtremeRecords),
    captureEmptyAccount(preview),
  ]);
  console.log('The screenshots are in screenshots/.');
} finally {
  await preview.stopPreview();
}
