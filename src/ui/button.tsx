import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { opacity, sizes, spacing, useColors, withOpacity, type ColorName } from './theme';

export interface Action {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof BACKGROUND_OPACITIES;
  icon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
}

const BACKGROUND_OPACITIES = {
  primary: { released: 1, pressed: opacity.pressed },
  // Above 0.11 the label's contrast falls below 4.5:1 in the light theme.
  secondary: { released: 0.1, pressed: 0.24 },
  text: { released: 0, pressed: opacity.tint },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = 'accent',
  icon,
  disabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = variant === 'primary' ? 'onAccent' : color;
  const alphas = BACKGROUND_OPACITIES[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: withOpacity(colors[color], pressed ? alphas.pressed : alphas.released) },
        disabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} size={20} />}
      <Text variant="rowTitle" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 128,
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
  },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
