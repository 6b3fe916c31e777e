import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { useConfirmDiscard } from '../use-confirm-discard';

/** Lets a form tell the enclosing Sheet whether it has unsaved input. */
export const SetSheetDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);
  const sheetStyle = {
    backgroundColor: colors.background,
    marginTop: insets.top + SPACING.xxl,
    paddingBottom: insets.bottom,
  };

  function requestClose(): void {
    if (isDirty) {
      void confirmDiscard(onClose);
    } else {
      onClose();
    }
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, isFullHeight && styles.fullHeight, sheetStyle]}
        >
          <View style={styles.header}>
            <Text variant="subheading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel="Cancel" onPress={requestClose} />
          </View>
          <SetSheetDirtyContext value={setIsDirty}>{children}</SetSheetDirtyContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
