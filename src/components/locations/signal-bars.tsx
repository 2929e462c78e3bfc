import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';

const SLOW_PING_MS = 150;
const BARS = [
  { height: 6, maxPingMs: Infinity },
  { height: 10, maxPingMs: SLOW_PING_MS },
  { height: 14, maxPingMs: 50 },
];

export function SignalBars({ pingMs }: { pingMs: number }): ReactElement {
  const colors = useColors();
  const activeColor = pingMs > SLOW_PING_MS ? colors.warning : colors.success;
  return (
    <View aria-hidden style={styles.bars}>
      {BARS.map(({ height, maxPingMs }) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: pingMs <= maxPingMs ? activeColor : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
