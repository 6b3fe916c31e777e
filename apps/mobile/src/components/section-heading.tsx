import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  action?: ButtonProps;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, action && styles.headingWithAction]}>
      <Text variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  // The negative margins offset the padding of the button's touch target.
  headingWithAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md, marginRight: -SPACING.md },
  title: { flex: 1 },
});
