import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './app-root';
import type { Dependencies } from './dependencies';

/** Starts the app with an entry point's `dependencies`. Only Metro can load this module, for `require.context`. */
export function registerApp(dependencies: Dependencies): void {
  const routeContext = require.context('./app', true, /\.tsx?$/);
  // The root layout hides the splash screen.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppRoot>
  ));
}
