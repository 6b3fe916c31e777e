import { waitFor } from '@testing-library/react-native';
import { listItems } from '../support/api';
import { createExpense, createProfile, createProfileWithVendor } from '../support/builders';
import { attachPhoto, enterBankAccount, payVendor, saveExpense, startExpense } from '../support/flows';
import { renderApp } from '../support/render-app';
import { waitForEmptyOutbox } from '../support/storage';
import {
  chooseOption,
  enterText,
  findByLabel,
  findByRole,
  findByText,
  pressButton,
  pressOption,
  toggleSwitch,
} from '../support/user';

test('"Pay now from wallet" creates a wallet expense with its photo', async () => {
  const profile = await createProfileWithVendor();
  const device = await renderApp({ profile, url: '/expenses' });
  await startExpense();
  await chooseOption('Vendor', 'Prime Prints');
  await attachPhoto(device);
  await toggleSwitch('Pay now from wallet');
  await pressButton('Continue');

  await pressButton('Send ₦19,000');

  await waitFor(async () =>
    expect(await listItems(profile, '/expenses')).toMatchObject([
      { source: 'wallet_transfer', status: 'paid', note: 'Taxi', images: [{ width: 60 }] },
    ]),
  );
});

test('going back from the confirmation keeps the input', async () => {
  await renderApp({ profile: await createProfileWithVendor(), url: '/expenses' });
  await startExpense();
  await chooseOption('Vendor', 'Prime Prints');
  await toggleSwitch('Pay now from wallet');
  await pressButton('Continue');

  await pressButton('Change details');

  expect(await findByLabel('Amount')).toHaveDisplayValue('19,000');
});

test('an expense saves after its unreadable photo is reported', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/expenses' });
  await startExpense();
  device.images.addImageToPick({ isDecodable: false });
  await pressButton('Photos');
  await findByText(/We couldn't read a photo/);

  await saveExpense();

  expect(await findByRole('button', 'Taxi, Today, ₦19,000.00, External')).toBeVisible();
});

test('a photo that the server refuses is reported beside its saved expense', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/expenses' });
  await startExpense();
  device.images.addImageToPick({ content: Buffer.from('<svg/>') });
  await pressButton('Photos');
  await findByLabel('Receipt photo 1');

  await saveExpense();

  expect(await findByText(/isn't a JPEG or PNG/)).toBeVisible();
  expect(await findByText('Taxi')).toBeVisible();
});

test('a sixth photo cannot be picked', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/expenses/new' });
  Array.from({ length: 6 }, () => device.images.addImageToPick());

  await pressButton('Photos');

  expect(await findByText('An expense can have up to 5 receipt photos.')).toBeVisible();
});

test('an upload shows its progress', async () => {
  const profile = await createProfile();
  const device = await renderApp({ profile, url: `/expenses/${(await createExpense(profile)).id}` });
  device.network.selectFault = ({ path }) => (path === '/media' ? 'hang-request' : null);

  await attachPhoto(device);

  expect(await findByRole('progressbar', 'Uploading receipt photo 1')).toHaveAccessibilityValue({ now: 50 });
});

test('a photo is removed from its full-screen view', async () => {
  const profile = await createProfile();
  const device = await renderApp({ profile, url: `/expenses/${(await createExpense(profile)).id}` });
  await attachPhoto(device);
  await waitForEmptyOutbox(device);
  await pressButton('Receipt photo 1');

  await pressButton('Remove photo');
  await device.dialogs.pressButton('Remove');

  await waitFor(async () => expect(await listItems(profile, '/expenses')).toMatchObject([{ images: [] }]));
});

test('the expense of a failed transfer can be kept as external', async () => {
  await renderApp({ profile: await createProfileWithVendor('0123450001') });
  await payVendor();
  await pressButton('Expense, Review');

  await pressButton('Keep it');

  expect(await findByText('External')).toBeVisible();
});

test('equipment can be marked as a capital asset', async () => {
  const profile = await createProfile();
  await renderApp({ profile, url: `/expenses/${(await createExpense(profile)).id}` });
  await pressButton('Edit');
  await chooseOption('Category', 'Equipment');
  await toggleSwitch('It will last more than a year');

  await pressButton('Save changes');

  expect(await findByText('Spread over five years for tax')).toBeVisible();
});

test('a vendor can be created from the expense form', async () => {
  await renderApp({ profile: await createProfile(), url: '/expenses/new' });
  await pressButton('Vendor');
  await pressButton('New vendor');
  await enterText('Name', 'Eko Prints');
  await enterBankAccount('1234567890');

  await pressButton('Save vendor');

  expect(await findByText('Eko Prints')).toBeVisible();
});

test('a spending group opens its expenses', async () => {
  const profile = await createProfileWithVendor();
  await createExpense(profile, { vendorId: profile.vendorId, note: 'Flyers' });
  await createExpense(profile);
  await renderApp({ profile, url: '/spending' });
  await pressOption('Vendor');

  await pressButton('Prime Prints, ₦20,000.00');

  expect(await findByRole('button', /External$/)).toHaveTextContent(/Flyers/);
});
