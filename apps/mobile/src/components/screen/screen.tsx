import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { IconButton } from '../icon-button';
import { ErrorNotice } from '../notice';
import { Text } from '../text';
import { ActionMenu, type MenuAction } from './action-menu';
import { OfflineBanner } from './offline-banner';

export interface ScreenProps {
  title: string;
  /** The header's overflow menu. */
  menuActions?: MenuAction[];
  /** The error of a failed action. It is shown under the header, whatever the scroll position. */
  error?: unknown;
  children: ReactNode;
}

/** The frame of a screen in a stack. It does not scroll. */
export function Screen({ title, menuActions = [], error, children }: ScreenProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const visibleActions = menuActions.filter((action) => !action.isHidden);

  function toggleMenu(): void {
    setIsMenuOpen(!isMenuOpen);
  }

  function renderMenuButton(): ReactElement {
    return <IconButton icon="ellipsis-horizontal" accessibilityLabel="More actions" onPress={toggleMenu} />;
  }

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{
          title,
          headerTitle: () => <HeaderTitle title={title} />,
          headerRight: visibleActions.length > 0 ? renderMenuButton : undefined,
        }}
      />
      <OfflineBanner />
      {error ? (
        <View style={styles.error}>
          <ErrorNotice error={error} />
        </View>
      ) : null}
      {children}
      {isMenuOpen && <ActionMenu actions={visibleActions} onClose={toggleMenu} />}
    </View>
  );
}

function HeaderTitle({ title }: { title: string }): ReactElement {
  const maxWidth = useWindowDimensions().width - 2 * (MIN_TOUCH_SIZE + SCREEN_MARGIN);
  return (
    // The native header has a fixed height, which limits the font scale.
    <Text variant="subheading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={{ maxWidth }}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  error: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
