import { createEmailAddress, createProfile, submitKyc, TRANSFER_PIN } from '../support/builders';
import { renderApp } from '../support/render-app';
import { signIn } from '../support/sign-in';
import { waitForCachedText } from '../support/storage';
import { enterText, findByRole, findByText, pressButton, toggleSwitch } from '../support/user';

async function submitOnboarding(identityNumber: string, repeatedPin = TRANSFER_PIN) {
  await enterText('First name', 'Ada');
  await enterText('Last name', 'Obi');
  await enterText('Business name', 'Kora Studio');
  await enterText('Phone', '0803 123 4567');
  await enterText('Your BVN', identityNumber);
  await enterText('Choose a transfer PIN', TRANSFER_PIN);
  await enterText('PIN again', repeatedPin);
  await toggleSwitch('I agree to the identity check');
  await pressButton('Open my wallet');
}

test('a first sign-in leads through onboarding to an account number', async () => {
  await renderApp();
  await signIn(createEmailAddress());

  await submitOnboarding('22233344455');

  expect(await findByRole('button', /^Copy account number, Wema Bank/)).toBeVisible();
});

test('two different PINs are refused', async () => {
  await renderApp({ profile: await createProfile(), url: '/onboarding' });

  await submitOnboarding('22233344455', '000000');

  expect(await findByText("The two PINs don't match")).toBeVisible();
});

test('neither the identity number nor the PIN is stored on the phone', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/onboarding' });

  await submitOnboarding('22233340002');
  await waitForCachedText(device, 'Kora Studio');

  expect(JSON.stringify([...device.keyValueStorage.items, ...device.secureStorage.items])).not.toMatch(
    new RegExp(`22233340002|"${TRANSFER_PIN}`),
  );
});

test('a rejected request can be resubmitted', async () => {
  const profile = await createProfile();
  await submitKyc(profile, { identityNumber: '22233340001' });
  await renderApp({ profile });
  await findByText('The name does not match this identity number');
  await pressButton('Try again');
  await enterText('Your BVN', '22233340002');
  await toggleSwitch('I agree to the identity check');

  await pressButton('Open my wallet');

  expect(await findByText("We're checking your details")).toBeVisible();
});
