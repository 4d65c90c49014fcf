import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, type ColorName} from '../../theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
