import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './icon';
import { radius, sizes } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
