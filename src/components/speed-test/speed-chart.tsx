import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';

import { useLocale } from '@/hooks/use-locale';
import { formatNumber } from '@/i18n/format';
import { getAxisMaximum } from '@/speed-test/speed-scales';
import type { SpeedTestResult } from '@/speed-test/speed-test-history';
import { Text } from '@/ui/text';
import { opacity, radius, spacing, typography, useColors } from '@/ui/theme';

import { SERIES_COLORS } from './series-colors';

const HEIGHT = 108;
/** Centers the outer grid lines on their labels, and keeps the end markers inside the drawing. */
const INSET = typography.caption.lineHeight / 2;
const GRID_FRACTIONS = [1, 0.5, 0];

function getY(fraction: number): number {
  return INSET + (1 - fraction) * (HEIGHT - 2 * INSET);
}

/** Draws `results` from the oldest to the newest. It needs at least two. */
export function SpeedChart({ results }: { results: SpeedTestResult[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(results.flatMap((result) => [result.downMbps, result.upMbps]));
  const getFractions = (field: 'downMbps' | 'upMbps'): number[] =>
    results.map((result) => result[field] / axisMaximum).reverse();

  return (
    <View accessible role="img" aria-label={t('speedTest.history.chart')} style={styles.chart}>
      <View style={styles.legend}>
        <LegendEntry direction="download" />
        <LegendEntry direction="upload" />
      </View>
      <View style={styles.axisAndPlot}>
        <View style={styles.axis}>
          {GRID_FRACTIONS.map((fraction) => (
            <Text key={fraction} variant="caption" color="textTertiary" maxFontSizeMultiplier={1.3}>
              {formatNumber(fraction * axisMaximum, locale)}
            </Text>
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {GRID_FRACTIONS.map(getY).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
            ))}
            <Series direction="download" fractions={getFractions('downMbps')} width={width} />
            <Series direction="upload" fractions={getFractions('upMbps')} width={width} />
          </Svg>
        </View>
      </View>
    </View>
  );
}

interface SeriesProps {
  direction: keyof typeof SERIES_COLORS;
  /** Each value as a fraction of the axis maximum. */
  fractions: number[];
  width: number;
}

function Series({ direction, fractions, width }: SeriesProps): ReactElement {
  const color = useColors()[SERIES_COLORS[direction]];
  const endX = width - INSET;
  const points = fractions
    .map((fraction, index) => `${(endX * index) / (fractions.length - 1)},${getY(fraction)}`)
    .join(' ');
  return (
    <>
      {direction === 'download' && (
        <Polygon
          points={`0,${getY(0)} ${points} ${endX},${getY(0)}`}
          fill={color}
          fillOpacity={opacity.selected}
        />
      )}
      <Polyline points={points} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={endX} cy={getY(fractions.at(-1) ?? 0)} r={3.5} fill={color} />
    </>
  );
}

function LegendEntry({ direction }: Pick<SeriesProps, 'direction'>): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors()[SERIES_COLORS[direction]];
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.legendMarker, { backgroundColor }]} />
      <Text variant="caption" color="textTertiary">
        {t(`speedTest.${direction}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendMarker: { width: 7, height: 7, borderRadius: radius.round },
  axisAndPlot: { height: HEIGHT, flexDirection: 'row', gap: spacing.xs },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
