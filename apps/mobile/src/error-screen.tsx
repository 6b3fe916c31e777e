import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './components/empty-state';
import { useColors } from './theme/use-colors';

/** Replaces the whole app after an unexpected error, so it uses neither the session nor navigation. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const colors = useColors();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your money and everything you saved are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
