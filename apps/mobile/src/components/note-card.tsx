import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';

export function NoteCard({ title, text }: { title: string; text: string | null }): ReactElement | null {
  if (text === null) {
    return null;
  }
  return (
    <Card>
      <View>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </Card>
  );
}
