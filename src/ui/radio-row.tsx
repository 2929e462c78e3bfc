import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playToggleHaptic } from '@/native/haptics';

import { Row } from './row';
import { radius, sizes, useColors } from './theme';

interface RadioRowProps {
  title: string;
  description: string;
  note?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  const colors = useColors();

  function selectRow(): void {
    playToggleHaptic();
    onSelect();
  }

  const indicator = (
    <View
      style={[styles.circle, { borderColor: isSelected ? colors.accent : colors.textTertiary }]}
    >
      {isSelected && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </View>
  );
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={indicator}
      onPress={selectRow}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
  dot: { width: 12, height: 12, borderRadius: radius.round },
});
