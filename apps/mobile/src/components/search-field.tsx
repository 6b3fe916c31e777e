import { MAX_NAME_LENGTH } from '@invoicing/contract/fields';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (searchText: string) => void;
}

export function SearchField({ placeholder, onSearch }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    return () => {
      clearTimeout(timeoutRef.current);
    };
  }, []);

  function changeText(nextText: string): void {
    setText(nextText);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      onSearch(nextText.trim());
    }, DEBOUNCE_DELAY_MS);
  }

  function clearText(): void {
    changeText('');
  }

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="textMuted" />}
      trailing={
        text !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="close-circle" color="textMuted" accessibilityLabel="Clear search" onPress={clearText} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
