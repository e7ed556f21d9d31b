import { useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BAR_TEXT_SCALE } from './textScale';
import { useTokens } from './theme';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onFocus: () => void;
  placeholder?: string;
  busy?: boolean;
  invalid?: boolean;
  /** For a box over the map. */
  floating?: boolean;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  value,
  onChangeText,
  onSubmit,
  onFocus,
  placeholder = label,
  busy,
  invalid,
  floating,
  autoFocus,
}: SearchBoxProps) {
  const styles = useFieldStyles();
  const { colors } = useTokens();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        floating && styles.floating,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <Icon name="search-outline" />
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => {
          setIsFocused(true);
          onFocus();
        }}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.inkFaint}
        selectionColor={colors.clayInk}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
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
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
