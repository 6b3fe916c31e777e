import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from './fake-device';
import { recordTap } from './tap-counter';

type Name = string | RegExp;

/** Waits until the one control with `role` and `name` is enabled, then presses it. */
async function pressControl(role: string | RegExp, name: Name) {
  const control = await findByRole(role, name, { disabled: false });
  recordTap();
  await fireEvent.press(control);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Presses a filter chip, a segment, or an option of the open sheet. */
export function pressOption(name: Name) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: Name) {
  return pressControl('switch', name);
}

export function openTab(name: 'Dashboard' | 'Invoices' | 'Wallet' | 'Expenses' | 'More') {
  // React Navigation gives a tab the role "button" on iOS.
  return pressControl(/^(tab|button)$/, name);
}

export async function chooseMenuAction(name: Name) {
  await pressButton('More actions');
  await pressControl('menuitem', name);
}

export async function chooseOption(fieldLabel: Name, optionName: Name) {
  await pressButton(fieldLabel);
  await pressOption(optionName);
}

export async function chooseDate(fieldLabel: Name, date: string) {
  await pressButton(fieldLabel);
  await enterText('Date picker', date);
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(await findByLabel(label), text);
}

export function setConnected(device: FakeDevice, isConnected: boolean) {
  return act(async () => device.network.setConnected(isConnected));
}

// The find functions differ from the library's only in their failure message: the visible text, not the element tree.

function appendScreenText(error: Error) {
  const texts = screen
    .queryAllByText(/./)
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  const labels = screen.queryAllByLabelText(/./).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  const message = `${error.message}\n\nVisible text: ${texts.join(' | ')}\n\nLabels: ${labels.join(' | ')}`;
  return Object.assign(error, { stack: error.stack?.replace(error.message, () => message), message });
}

export function findByRole(role: string | RegExp, name?: Name, state = {}) {
  return screen.findByRole(role, { name, ...state }, { onTimeout: appendScreenText });
}

export function findByText(text: Name) {
  return screen.findByText(text, {}, { onTimeout: appendScreenText });
}

export function findByLabel(label: Name) {
  return screen.findByLabelText(label, {}, { onTimeout: appendScreenText });
}

export function waitForTextRemoval(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), { onTimeout: appendScreenText });
}
