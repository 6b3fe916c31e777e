import { expect, onTestFinished, test } from 'vitest';
import { startPreview } from './start-preview.ts';

test("the browser preview signs in to the demo account's Dashboard", { timeout: 600_000 }, async () => {
  const preview = await startPreview();
  onTestFinished(preview.stopPreview, 60_000);
  const page = await preview.openPage();

  await preview.signIn(page, 'demo@example.com');

  await expect
    .poll(() => page.innerText('body'), { timeout: 30_000 })
    .toMatch(/Kora Studio.*Wallet balance.*Outstanding/s);
});
