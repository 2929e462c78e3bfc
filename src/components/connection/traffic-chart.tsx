import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polygon, Polyline, Svg } from 'react-native-svg';

import type { TrafficRate } from '@/connection-status/traffic-history';
import { opacity, useColors } from '@/ui/theme';

import { SERIES_COLORS } from '../speed-test/series-colors';

const HEIGHT = 80;
/** Keeps the highest rate below the top edge, and zero above the card's rounded corners. */
const PLOT_TOP = 4;
const PLOT_BOTTOM = HEIGHT - 10;
const GRID_LINE_YS = [PLOT_TOP, (PLOT_TOP + PLOT_BOTTOM) / 2, PLOT_BOTTOM];
/** Keeps keepalive traffic from filling the chart. */
const MIN_SCALE_MBPS = 0.5;

/** Spreads `rates` over the full width, with the newest at the right edge. */
export function TrafficChart({ rates }: { rates: TrafficRate[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const downloadRates = rates.map((rate) => rate.downloadMbps);
  const uploadRates = rates.map((rate) => rate.uploadMbps);
  const scaleMbps = Math.max(MIN_SCALE_MBPS, ...downloadRates, ...uploadRates);
  const stepWidth = width / (rates.length - 1);

  function formatPoints(ratesMbps: number[]): string {
    const getY = (mbps: number): number =>
      PLOT_BOTTOM - (mbps / scaleMbps) * (PLOT_BOTTOM - PLOT_TOP);
    return ratesMbps.map((mbps, index) => `${index * stepWidth},${getY(mbps)}`).join(' ');
  }

  const downloadColor = colors[SERIES_COLORS.download];
  const lineProps = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {GRID_LINE_YS.map((y) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.divider}
            strokeDasharray={[2, 4]}
          />
        ))}
        {rates.length > 1 && (
          <>
            <Polygon
              points={`0,${HEIGHT} ${formatPoints(downloadRates)} ${width},${HEIGHT}`}
              fill={downloadColor}
              fillOpacity={opacity.tint}
            />
            <Polyline {...lineProps} points={formatPoints(downloadRates)} stroke={downloadColor} />
            <Polyline
              {...lineProps}
              points={formatPoints(uploadRates)}
              stroke={colors[SERIES_COLORS.upload]}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
