import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 120;

interface SearchBarProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. It must be a stable function, such as a state setter. */
  onSearch(search: string): void;
}

export function SearchBar({ placeholder, onSearch }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      color={colors.mutedText}
      onPress={() => setText('')}
    />
  );
  return (
    <View style={styles.bar}>
      <Input
        icon="search"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={text !== '' && clearButton}
      />
    </View>
  );
}

/** For lists that are filtered on the phone: whether any of `texts` contains `search`, ignoring case. */
export function matchesSearch(search: string, ...texts: (string | undefined)[]): boolean {
  return texts.some((text) => text?.toLowerCase().includes(search.toLowerCase()));
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
