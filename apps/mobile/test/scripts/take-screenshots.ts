// Writes PNGs of every screen to screenshots/<account>-<width>-<color scheme>/.

import { addExtremeRecords } from './add-extreme-records.ts';
import { EMPTY_SCREENS, listScreens } from './list-screens.ts';
import { startPreview } from './start-preview.ts';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 150;

async function visitScreens(page, accountName, screens) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const { name, url, prepareScreen } of screens) {
      await page.goto(url, { waitUntil: 'networkidle' });
      await prepareScreen?.(page);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${accountName}-${viewport.width}-${colorScheme}/${name}.png` });
      }
    }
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
  await visitScreens(page, 'empty', [
    { name: 'state-loading', url: '/settings/sessions' },
    {
      name: 'state-error',
      url: '/settings/sessions',
      prepareScreen: () => page.getByText('Try again', { exact: true }).waitFor(),
    },
  ]);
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
