import type { ReactElement } from 'react';
import { Notice } from '../../components/notice';
import { useNotificationPermission, useRequestNotificationPermission } from './queries';

/** Explains the system's permission prompt before it appears. */
export function NotificationOffer(): ReactElement | null {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      tone="success"
      icon="notifications-outline"
      title="Know when you're paid"
      message="Get an alert when money comes in or a transfer fails."
      action={{ label: 'Turn on', accessibilityLabel: 'Turn on alerts', onPress: () => void requestPermission() }}
    />
  );
}
