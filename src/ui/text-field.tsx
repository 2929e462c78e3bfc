import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './text';
import { opacity, radius, sizes, spacing, typography, useColors, withOpacity } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const supportingText = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={withOpacity(colors.accent, opacity.outline)}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.textPrimary,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      />
      {supportingText !== undefined && (
        <View aria-live="polite">
          <Text variant="caption" color={error ? 'error' : 'textTertiary'} style={styles.text}>
            {supportingText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xxs },
  input: {
    ...typography.input,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
