import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useLocale } from '@/hooks/use-locale';
import { formatMbps } from '@/speed-test/format-speed';
import { READING_INTERVAL_MS } from '@/speed-test/measure-speed';
import { GAUGE_TICKS_MBPS, getGaugeFraction } from '@/speed-test/speed-scales';
import { Text } from '@/ui/text';
import { spacing, useColors, type ColorName } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

const STROKE_WIDTH = 10;
const RADIUS = 100;
const LABEL_RADIUS = RADIUS + 22;
const LABEL_SIZE = { width: 32, height: 16 };
const CENTER = { x: LABEL_RADIUS + LABEL_SIZE.width / 2, y: LABEL_RADIUS + LABEL_SIZE.height / 2 };
const SWEEP_RADIANS = (240 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;
const SIZE = { width: 2 * CENTER.x, height: CENTER.y + (LABEL_RADIUS + LABEL_SIZE.height) / 2 };
/** The text has to fit inside the arc. The figures below the gauge repeat it at full scale. */
export const MAX_GAUGE_FONT_SCALE = 1.15;

/** `fraction` runs from 0 at the arc's left end to 1 at its right end. */
function getPoint(fraction: number, radius: number): [x: number, y: number] {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return [CENTER.x + radius * Math.sin(angle), CENTER.y - radius * Math.cos(angle)];
}

const ARC_PROPS = {
  d: `M${getPoint(0, RADIUS).join()} A${RADIUS} ${RADIUS} 0 1 1 ${getPoint(1, RADIUS).join()}`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

const TICKS_PATH = GAUGE_TICKS_MBPS.map((mbps) => {
  const fraction = getGaugeFraction(mbps);
  return `M${getPoint(fraction, RADIUS - 11).join()} L${getPoint(fraction, RADIUS - 15).join()}`;
}).join(' ');

interface SpeedGaugeProps extends PropsWithChildren {
  /** Undefined before the first reading. */
  mbps: number | undefined;
  caption: string;
  color: ColorName;
}

export function SpeedGauge({ mbps, caption, color, children }: SpeedGaugeProps): ReactElement {
  const locale = useLocale();
  return (
    <View accessible testID="speed-gauge" style={styles.gauge}>
      <GaugeArc fraction={getGaugeFraction(mbps ?? 0)} color={color} />
      <ScaleLabels />
      <Text
        variant="display"
        color={mbps === undefined ? 'textTertiary' : 'textPrimary'}
        isTabular
        maxFontSizeMultiplier={MAX_GAUGE_FONT_SCALE}
      >
        {formatMbps(mbps ?? 0, locale)}
      </Text>
      <View aria-live="polite">
        <Text
          variant="caption"
          color="textTertiary"
          isCentered
          maxFontSizeMultiplier={MAX_GAUGE_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
      <View style={styles.progress}>{children}</View>
    </View>
  );
}

function ScaleLabels(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {GAUGE_TICKS_MBPS.map((mbps) => {
        const [left, top] = getPoint(getGaugeFraction(mbps), LABEL_RADIUS);
        return (
          <Text
            key={mbps}
            variant="smallLabel"
            color="textTertiary"
            isCentered
            allowFontScaling={false}
            style={[styles.scaleLabel, { left, top }]}
          >
            {mbps}
          </Text>
        );
      })}
    </View>
  );
}

function GaugeArc({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const colors = useColors();
  const filledLength = useEasedValue(fraction) * ARC_LENGTH;
  return (
    <Svg {...SIZE} style={StyleSheet.absoluteFill}>
      <Path d={TICKS_PATH} stroke={colors.border} strokeWidth={1.5} strokeLinecap="round" />
      <Path {...ARC_PROPS} stroke={colors.divider} />
      {filledLength > 0 && (
        <Path
          {...ARC_PROPS}
          stroke={colors[color]}
          strokeDasharray={[filledLength, 2 * ARC_LENGTH]}
        />
      )}
    </Svg>
  );
}

/** Follows `targetValue` smoothly, or immediately under reduced motion. */
function useEasedValue(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(targetValue));
  const [easedValue, setEasedValue] = useState(targetValue);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setEasedValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : 2 * READING_INTERVAL_MS,
      easing: Easing.out(Easing.quad),
      // The native driver cannot animate an SVG stroke.
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, targetValue]);

  return easedValue;
}

const styles = StyleSheet.create({
  gauge: {
    ...SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: CENTER.y - 44,
    paddingHorizontal: CENTER.x - RADIUS + spacing.xl,
  },
  scaleLabel: {
    ...LABEL_SIZE,
    position: 'absolute',
    marginLeft: -LABEL_SIZE.width / 2,
    marginTop: -LABEL_SIZE.height / 2,
  },
  progress: { position: 'absolute', bottom: spacing.xs, height: 20, justifyContent: 'center' },
});
