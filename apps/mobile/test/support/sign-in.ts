import { getSignInCode } from './api';
import { enterText, findByText, pressButton, waitForTextRemoval } from './user';

export async function requestCode(email: string) {
  await enterText('E-mail', email);
  await pressButton('Sign in');
  await findByText('Check your e-mail');
}

/** Signs in on the Welcome screen. */
export async function signIn(email: string) {
  await requestCode(email);
  await enterText('6-digit code', await getSignInCode(email));
  await waitForTextRemoval('Check your e-mail');
}
