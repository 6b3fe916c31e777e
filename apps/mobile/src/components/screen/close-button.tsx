import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../icon-button';

/** Returns a function that goes back, or to the Dashboard from a screen that a link opened with no history. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}

export function CloseButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <IconButton icon="close" accessibilityLabel="Close" onPress={closeScreen} />;
}
