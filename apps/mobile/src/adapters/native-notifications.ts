import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../ports/notifications';

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  // Android 13 reports status "denied" before the first prompt, so only canAskAgain distinguishes the two states.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync('default', {
      name: 'Payments and wallet',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

export const nativeNotifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getPushToken() {
    // Android 12 and older grant the permission at installation, so requestPermission may never run.
    await createAndroidChannel();
    return (await ExpoNotifications.getExpoPushTokenAsync()).data;
  },

  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse): void {
      // The library keeps the last response, and would return it again to the next subscriber.
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
    };
  },
};
