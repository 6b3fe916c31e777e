import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { DependenciesContext, type Dependencies } from './dependencies';
import { SessionProvider } from './session/session-provider';
import { FONT_ASSETS } from './theme/typography';

interface AppRootProps {
  dependencies: Dependencies;
  /** The router. It mounts once the fonts and the session are loaded. */
  children: ReactNode;
}

export function AppRoot({ dependencies, children }: AppRootProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // When a font fails to load, text falls back to the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <DependenciesContext value={dependencies}>
      <SessionProvider>{canRenderText && children}</SessionProvider>
    </DependenciesContext>
  );
}
