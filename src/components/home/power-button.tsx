import Power from 'lucide-react-native/icons/power';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { ConnectionTone } from '@/connection-status/connection-presentation';
import type { RingLayout } from '@/hooks/use-ring-layout';
import { playPressHaptic } from '@/native/haptics';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { opacity, radius, spacing, useColors, withOpacity } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { HALO_WIDTH, ProgressArc, RingArc } from './ring-arc';
import { TONE_COLORS, TONE_FILL_COLORS } from '../common/tone-colors';

/** A title above `maxTitleLength` characters takes a smaller type size. */
const RING_SIZES = {
  regular: { diameter: 192, iconSize: 52, maxTitleLength: 13, countdownVariant: 'headerTitle' },
  compact: { diameter: 164, iconSize: 40, maxTitleLength: 12, countdownVariant: 'action' },
  labelBelow: { diameter: 120, iconSize: 52, maxTitleLength: 20, countdownVariant: 'cardTitle' },
  labelBeside: { diameter: 56, iconSize: 28, maxTitleLength: 20, countdownVariant: 'cardTitle' },
} as const;
const HALO_OPACITY = 0.2;
const PRESSED_SCALE = 0.96;

interface Countdown {
  text: string;
  /** From 1 at the start to 0 at the end. */
  remainingFraction: number;
}

export interface PowerButtonProps {
  title: string;
  detail: string;
  tone: ConnectionTone;
  isFilled: boolean;
  isBusy: boolean;
  layout: RingLayout;
  /** Is drawn instead of `title`, which stays the label so that TalkBack reads no tick. */
  countdown?: Countdown;
  onPress: () => void;
}

export function PowerButton({
  title,
  detail,
  tone,
  isFilled,
  isBusy,
  layout,
  countdown,
  onPress,
}: PowerButtonProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  const { diameter, iconSize, maxTitleLength, countdownVariant } = RING_SIZES[layout];
  const isLabelBeside = layout === 'labelBeside';
  const isLabelOutside = isLabelBeside || layout === 'labelBelow';
  const surfaceColors = { backgroundColor: colors.surface, borderColor: colors.border };
  const haloSize = diameter + 2 * HALO_WIDTH;
  const titleVariant = title.length > maxTitleLength ? 'action' : 'cardTitle';
  const isLabelOnFill = isFilled && !isLabelOutside;
  const color = TONE_COLORS[tone];
  const fillColor = colors[TONE_FILL_COLORS[tone]];
  const colorOnFill = tone === 'recovering' ? 'onWarningFill' : 'onAccent';
  const haloColor = withOpacity(fillColor, HALO_OPACITY);
  const glowColor = withOpacity(fillColor, opacity.selected);

  function animateScale(toValue: number): void {
    if (!isMotionReduced) {
      Animated.timing(scale, { toValue, duration: 110, useNativeDriver: true }).start();
    }
  }

  function getRingColor(isPressed: boolean): string {
    if (isFilled) {
      return withOpacity(fillColor, isPressed ? opacity.pressed : 1);
    }
    return isPressed ? colors.surfacePressed : colors.surface;
  }

  function handlePress(): void {
    playPressHaptic();
    onPress();
  }

  const label = (
    <View style={[styles.label, layout === 'labelBelow' && [styles.labelBelow, surfaceColors]]}>
      <Text
        variant={countdown ? countdownVariant : titleVariant}
        color={isLabelOnFill ? colorOnFill : 'textPrimary'}
        isCentered={!isLabelBeside}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
      >
        {countdown?.text ?? title}
      </Text>
      <Text
        variant="caption"
        color={isLabelOnFill ? colorOnFill : 'textSecondary'}
        isCentered={!isLabelBeside}
        maxFontSizeMultiplier={1.5}
        style={!isLabelBeside && styles.detail}
      >
        {detail}
      </Text>
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      style={[styles.button, isLabelBeside && [styles.pill, surfaceColors]]}
      onPress={handlePress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
    >
      {({ pressed }) => (
        <>
          <Animated.View
            style={[
              styles.halo,
              {
                backgroundColor: haloColor,
                boxShadow: `0 0 48px 8px ${glowColor}`,
                transform: [{ scale }],
              },
            ]}
          >
            <View
              style={[
                styles.ring,
                { width: diameter, height: diameter },
                { borderColor: colors[color], backgroundColor: getRingColor(pressed) },
              ]}
            >
              <Icon
                icon={countdown ? Timer : Power}
                color={isFilled ? colorOnFill : color}
                size={iconSize}
              />
              {!isLabelOutside && label}
            </View>
            {isBusy && <ProgressArc size={haloSize} color={color} />}
            {countdown && (
              <RingArc size={haloSize} color={color} fraction={countdown.remainingFraction} />
            )}
          </Animated.View>
          {isLabelOutside && label}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  pill: {
    flexDirection: 'row',
    gap: 0,
    padding: spacing.xxs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  halo: { padding: HALO_WIDTH, borderRadius: radius.round },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  label: { maxWidth: '100%', flexShrink: 1, paddingHorizontal: spacing.sm },
  labelBelow: { paddingVertical: spacing.xs, borderWidth: 1, borderRadius: radius.card },
  detail: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
});
