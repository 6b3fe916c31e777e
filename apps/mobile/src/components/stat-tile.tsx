import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useCardStyle } from './card';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

/** The longest value that fits half of a 360 dp screen in the heading size. */
const MAX_HEADING_LENGTH = 11;

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  captionColor?: ColorName;
  onPress?: () => void;
}

export function StatTile({ label, value, caption, captionColor = 'textMuted', onPress }: StatTileProps): ReactElement {
  const style = [useCardStyle(), styles.tile];
  const content = (
    <>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant={value.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable accessibilityLabel={joinLabelParts(label, value, caption)} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start', gap: 2, padding: SPACING.lg, paddingRight: SPACING.xs },
});
