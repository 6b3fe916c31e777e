import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export type AvatarProps = ({ name: string } | { icon: IconName }) & { tone?: Tone; isLarge?: boolean };

// A word's first letter or digit, with its combining marks (Yoruba has no precomposed "Ọ̀").
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => INITIAL_PATTERN.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ tone = 'success', isLarge = false, ...content }: AvatarProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const size = isLarge ? 64 : 40;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={foreground} />
      ) : (
        <Text variant={isLarge ? 'heading' : 'captionStrong'} color={foreground} allowFontScaling={false}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
