import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/error-messages';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useHasLargeText } from '../theme/use-has-large-text';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Makes a screen reader read `message` when it appears. */
  shouldAnnounce?: boolean;
  /** One button with a short label, beside the text. */
  action?: ButtonProps;
  /** Makes the text a button that opens the record. */
  onPress?: () => void;
  /** Content under the text, such as Columns of two buttons. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  shouldAnnounce,
  action,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];

  useEffect(() => {
    if (shouldAnnounce) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, shouldAnnounce]);

  const text = (
    <>
      {title !== undefined && (
        <Text variant="bodyStrong" numberOfLines={hasLargeText ? undefined : 3}>
          {title}
        </Text>
      )}
      <Text variant="caption" color={title === undefined ? 'text' : 'textMuted'}>
        {message}
      </Text>
    </>
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
        {onPress ? (
          <Touchable accessibilityLabel={joinLabelParts(title, message)} onPress={onPress} style={styles.text}>
            {text}
          </Touchable>
        ) : (
          <View accessible role={shouldAnnounce ? 'alert' : undefined} style={styles.text}>
            {text}
          </View>
        )}
        {action && !hasLargeText && <Button {...action} />}
      </View>
      {action && hasLargeText && <Button {...action} />}
      {children}
    </View>
  );
}

/** Shows and announces `error` in the user's words. Renders nothing when `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} shouldAnnounce /> : null;
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
