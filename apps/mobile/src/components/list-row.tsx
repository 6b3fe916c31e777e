import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/use-has-large-text';
import { Avatar, type AvatarProps } from './avatar';
import { Badge, type BadgeProps } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

interface ListRowContentProps {
  title: string;
  subtitle?: string | null;
  avatar?: AvatarProps;
  value?: string;
  valueColor?: ColorName;
  badge?: BadgeProps;
  /** Lifts the limit of two lines each for `title` and `subtitle`. */
  isMultiline?: boolean;
}

interface ListRowProps extends ListRowContentProps {
  onPress?: () => void;
  /** Controls at the end of the row. They are outside its touch target, so a screen reader can focus them. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  const { title, subtitle, value, badge } = content;
  const hasChevron = value === undefined && !badge && !trailing;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={joinLabelParts(title, subtitle, value, badge?.label)}
          onPress={onPress}
          style={styles.content}
        >
          <ListRowContent {...content} />
          {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <ListRowContent {...content} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

function ListRowContent({
  title,
  subtitle,
  avatar,
  value,
  valueColor,
  badge,
  isMultiline,
}: ListRowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const lineStyle = hasLargeText ? styles.verticalLine : styles.horizontalLine;
  const labelProps = hasLargeText ? {} : { numberOfLines: isMultiline ? undefined : 2, style: styles.label };
  const hasSecondLine = Boolean(subtitle) || (value !== undefined && badge !== undefined);

  return (
    <>
      {avatar && <Avatar {...avatar} />}
      <View style={styles.lines}>
        <View style={lineStyle}>
          <Text variant="bodyStrong" {...labelProps}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="bodyStrong" color={valueColor} isTabular>
              {value}
            </Text>
          )}
          {badge && !hasSecondLine && <Badge {...badge} />}
        </View>
        {hasSecondLine && (
          <View style={lineStyle}>
            <Text variant="caption" color="textMuted" {...labelProps}>
              {subtitle}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 2 },
  horizontalLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  verticalLine: { alignItems: 'flex-start', gap: 2 },
  label: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md, paddingRight: SPACING.xs },
});
