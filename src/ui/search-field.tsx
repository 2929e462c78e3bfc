import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { opacity, radius, sizes, spacing, typography, useColors, withOpacity } from './theme';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.surface;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon icon={Search} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={withOpacity(colors.accent, opacity.outline)}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={20}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
