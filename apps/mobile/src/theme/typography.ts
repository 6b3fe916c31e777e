// The package's root module would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILY = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 34, letterSpacing: -0.8 },
  displayFraction: { fontFamily: FONT_FAMILY.semibold, fontSize: 19, letterSpacing: 0 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILY.semibold, fontSize: 11 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Has no lineHeight, which displaces the text of a single-line TextInput on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = { fontFamily: FONT_FAMILY.regular, fontSize: 16 };
