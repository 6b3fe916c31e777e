import { AppState as NativeAppState } from 'react-native';
import type { AppState } from '../ports/app-state';

export const nativeAppState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a Face ID prompt or the notification shade, which is no reason to disconnect.
      listener(state !== 'background');
    });
    return () => {
      subscription.remove();
    };
  },
};
