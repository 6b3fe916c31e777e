import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CloseButton } from '../../components/screen/close-button';
import { usePushNotifications } from '../../features/notifications/use-push-notifications';
import { useTransferRecovery } from '../../features/transfers/use-transfer-recovery';
import { useColors } from '../../theme/use-colors';

// A screen that a link or a notification opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

/** Matches a route in the (modals) group, or one whose last segment is "new" or "edit". */
const MODAL_ROUTE_PATTERN = /\(modals\)|(^|\/)(new|edit)$/;

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
  headerBackVisible: false,
  headerLeft: () => <CloseButton />,
};

export default function SignedInLayout(): ReactElement {
  const colors = useColors();
  usePushNotifications();
  useTransferRecovery();
  return (
    <Stack
      screenOptions={({ route }) => ({
        title: '',
        headerTitleAlign: 'center',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerBackButtonMenuEnabled: false,
        headerTintColor: colors.text,
        headerStyle: { backgroundColor: colors.background },
        ...(MODAL_ROUTE_PATTERN.test(route.name) && MODAL_OPTIONS),
      })}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
