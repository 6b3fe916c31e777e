import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [onPress]);
}
