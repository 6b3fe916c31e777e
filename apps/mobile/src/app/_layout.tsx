import { useQueryClient } from '@tanstack/react-query';
import { router, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorScreen } from '../error-screen';
import { useSessionContext } from '../session/use-session';
import { useNavigationTheme } from '../theme/use-navigation-theme';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const queryClient = useQueryClient();
  return (
    <ErrorScreen
      onRetry={() => {
        // Cached data may be what caused the error.
        queryClient.clear();
        void retry();
      }}
    />
  );
}

export default function RootLayout(): ReactElement {
  const { state } = useSessionContext();
  const isSignedIn = state.status === 'signed_in';
  const shouldStartOnboarding = isSignedIn && state.shouldStartOnboarding;

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    if (shouldStartOnboarding) {
      router.push('/onboarding');
    }
  }, [shouldStartOnboarding]);

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn} redirectTo="welcome">
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn} redirectTo="(signed-in)">
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
