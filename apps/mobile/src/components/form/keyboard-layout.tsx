import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { ActionBar } from '../screen/action-bar';
import { useBottomInset } from '../screen/use-bottom-inset';

/** The space under the caret for the rest of the focused field and its error message. */
const CARET_CLEARANCE = 48;

interface KeyboardLayoutProps {
  /** The content of the ActionBar. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over an ActionBar. The bar and the focused field stay above the keyboard. */
export function KeyboardLayout({ footer, children }: KeyboardLayoutProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => {
          setFooterHeight(event.nativeEvent.layout.height);
        }}
      >
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
