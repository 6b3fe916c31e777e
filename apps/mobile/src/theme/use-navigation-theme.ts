import type { Theme } from 'expo-router';
import { useMemo } from 'react';
import { DARK_COLORS } from './colors';
import { FONT_FAMILY } from './typography';
import { useColors } from './use-colors';

// Each weight is a separate family, so any fontWeight but "normal" makes Android use the system font.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILY.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILY.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === DARK_COLORS,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors],
  );
}
