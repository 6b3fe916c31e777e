import { Alert } from 'react-native';
import { nativeDialogs } from '../../src/adapters/native-dialogs';

test.each([
  ['the confirm button', (buttons) => buttons[1].onPress(), true],
  ['the cancel button', (buttons) => buttons[0].onPress(), false],
  ["Android's back button", (_buttons, options) => options.onDismiss(), false],
])('%s settles a confirmation', async (_description, closeDialog, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => closeDialog(buttons, options));

  expect(await nativeDialogs.confirmAction({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(expected);
});
