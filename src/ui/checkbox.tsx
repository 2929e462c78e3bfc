import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, useColors } from './theme';
import { useSingleTap } from './use-single-tap';

interface CheckboxProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The accessory of a row that does the same on a press. TalkBack focuses only that larger row. */
export function Checkbox({ value, onValueChange }: CheckboxProps): ReactElement {
  const colors = useColors();
  const { recordTouch, handlePress } = useSingleTap(() => onValueChange(!value));
  return (
    <ExpoCheckbox
      aria-hidden
      value={value}
      color={value ? colors.checkboxFill : colors.textTertiary}
      style={styles.box}
      onStartShouldSetResponderCapture={recordTouch}
      onValueChange={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  box: { width: sizes.icon, height: sizes.icon, borderRadius: 6 },
});
