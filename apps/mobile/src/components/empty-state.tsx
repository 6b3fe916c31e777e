import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Avatar } from './avatar';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} isLarge />
      <View style={styles.text}>
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

/** The empty state of a list that has a search or a filter applied. */
export function NoMatches(): ReactElement {
  return <EmptyState icon="search-outline" tone="neutral" title="No matches" message="Try another search or filter." />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  text: { maxWidth: 320, gap: SPACING.xs },
  action: { minWidth: 160 },
});
