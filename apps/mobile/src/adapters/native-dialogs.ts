import { Alert } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

export const nativeDialogs: Dialogs = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) =>
    new Promise((resolve) => {
      function handleConfirm(): void {
        resolve(true);
      }
      function handleCancel(): void {
        resolve(false);
      }
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: handleCancel },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: handleConfirm },
        ],
        // On Android, the back button and a tap outside close the dialog without calling any onPress.
        { cancelable: true, onDismiss: handleCancel },
      );
    }),

  showAlert({ title, message }) {
    Alert.alert(title, message);
  },
};
