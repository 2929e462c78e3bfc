import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from './badge';
import { Button, type Action } from './button';
import { Text } from './text';
import { opacity, radius, spacing, useColors, withOpacity, type ColorName } from './theme';
import { useLargeText } from './use-large-text';
import { useLandscapePhone } from './window-size';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: Action;
  /** For a state that is the whole screen. */
  isLarge?: boolean;
}

/** An empty or error state, centered in the remaining space. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
  isLarge = false,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const isLandscapePhone = useLandscapePhone();
  const isLargeText = useLargeText();
  const haloColor = withOpacity(colors[color], opacity.tint / 3);
  return (
    <View style={styles.container}>
      {!isLandscapePhone && !isLargeText && (
        <View style={[styles.halo, { backgroundColor: haloColor }]}>
          <IconBadge icon={icon} color={color} size={isLarge ? 104 : 64} />
        </View>
      )}
      <View aria-live="polite" style={styles.texts}>
        <Text
          role="heading"
          variant={isLarge ? 'headline' : 'cardTitle'}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  halo: { padding: spacing.md, borderRadius: radius.round },
  texts: { width: '100%', maxWidth: 400, gap: spacing.xs },
});
