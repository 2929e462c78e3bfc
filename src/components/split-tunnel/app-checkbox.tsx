import { Checkbox } from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';

const BOX_SIZE = 22;
const BOX_RADIUS = 6;
const BORDER_WIDTH = 2;

/** Drawing only: the row around it takes the press and carries the role. */
export function AppCheckbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  const color = isChecked ? colors.accent : colors.textTertiary;
  return (
    <View aria-hidden style={styles.container}>
      <Checkbox
        value={isChecked}
        color={color}
        tabIndex={-1}
        style={[styles.box, { borderColor: color }]}
      />
      {/* Covers expo-checkbox's own mark, which is always white: 1.8:1 on the dark theme's accent. */}
      <View style={[styles.mark, { backgroundColor: isChecked ? color : colors.surface }]}>
        {isChecked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: BORDER_WIDTH,
    borderRadius: BOX_RADIUS,
  },
  mark: {
    position: 'absolute',
    inset: BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BOX_RADIUS - BORDER_WIDTH,
  },
});
