import { useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { FieldError } from './FieldError';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BAR_TEXT_SCALE } from './textScale';
import { useTokens } from './theme';

const MAX_SEARCH_LENGTH = 200;

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** Defaults to emptying the text. */
  onClear?: () => void;
  placeholder?: string;
  busy?: boolean;
  error?: string | null;
  /** For a box over the map. */
  floating?: boolean;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  value,
  onChangeText,
  onSubmit,
  onClear,
  placeholder = label,
  busy,
  error,
  floating,
  autoFocus,
}: SearchBoxProps) {
  const styles = useFieldStyles();
  const { colors } = useTokens();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.group}>
      <View
        style={[
          styles.frame,
          floating && styles.floating,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Icon name="search-outline" />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={placeholder}
          placeholderTextColor={colors.inkFaint}
          selectionColor={colors.clayInk}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          style={styles.input}
        />
        {busy && <ActivityIndicator aria-label="Searching" color={colors.clayInk} style={styles.spinner} />}
        {!busy && value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            kind="plain"
            color="inkSoft"
            onPress={onClear ?? (() => onChangeText(''))}
          />
        )}
      </View>
      <FieldError error={error} />
    </View>
  );
}
