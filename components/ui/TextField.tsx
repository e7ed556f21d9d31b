import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { useFieldStyles } from './fieldStyles';
import { useTokens } from './theme';
import { Type } from './Type';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, onFocus, onBlur, ...input }: TextFieldProps) {
  const styles = useFieldStyles();
  const { colors } = useTokens();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.group}>
      <Type variant="kicker" color="inkSoft">
        {label}
      </Type>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inkFaint}
          selectionColor={colors.clayInk}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
      </View>
      <FieldError error={error} />
      {!error && hint ? (
        <Type variant="caption" color="inkSoft">
          {hint}
        </Type>
      ) : null}
    </View>
  );
}
