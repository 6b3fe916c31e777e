import type { FakeDevice } from './fake-device';
import { chooseOption, enterText, findByLabel, pressButton, waitForTextRemoval } from './user';

export async function enterItem(itemNumber: number, description: string, quantity: string, unitPrice: string) {
  await enterText(`Item ${itemNumber} description`, description);
  await enterText(`Item ${itemNumber} quantity`, quantity);
  await enterText(`Item ${itemNumber} unit price`, unitPrice);
}

/** Creates a client from the Client field of the open form. */
export async function enterNewClient(name: string, email = '') {
  await pressButton('Client');
  await pressButton('New client');
  await enterText('Name', name);
  await enterText('E-mail', email);
  await pressButton('Save client');
  await waitForTextRemoval('Save client');
}

/** Starts on the Expenses tab, and leaves the form open. */
export async function startExpense(note = 'Taxi') {
  await pressButton('New expense');
  await enterText('Amount', '19000');
  await enterText('Note', note);
}

export async function saveExpense() {
  await pressButton('Save expense');
  await waitForTextRemoval('Save expense');
}

export async function attachPhoto(device: FakeDevice) {
  device.images.addImageToPick();
  await pressButton('Photos');
  await findByLabel('Receipt photo 1');
}

/** Starts on the Dashboard or the Wallet tab. */
export async function payVendor() {
  await pressButton('Transfer');
  await pressButton(/^Prime Prints/);
  await enterText('Amount', '20000');
  await pressButton('Continue');
  await pressButton('Send ₦20,000');
}

export async function enterBankAccount(accountNumber: string) {
  await chooseOption('Bank', 'GTBank');
  await enterText('Account number', accountNumber);
}
