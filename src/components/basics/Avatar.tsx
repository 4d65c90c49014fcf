import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Category} from '../../api/generated';
import {
  CATEGORY_STYLES,
  radius,
  sizes,
  TONE_COLORS,
  useTheme,
  type ColorName,
  type Tone,
} from '../../theme';
import {getInitials} from '../../utils';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface CircleProps {
  size: number;
  background: ColorName;
  children: ReactNode;
}

function Circle({size, background, children}: CircleProps): ReactElement {
  const {colors} = useTheme().theme;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      {children}
    </View>
  );
}

interface ToneProps {
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = sizes.avatar,
  tone = 'primary',
}: ToneProps & {name: string}): ReactElement {
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <Circle size={size} background={background}>
      <Text
        variant={size > sizes.touchTarget ? 'title' : 'label'}
        color={foreground}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

export function IconAvatar({
  icon,
  size = sizes.avatar,
  tone = 'primary',
}: ToneProps & {icon: IconName}): ReactElement {
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <Circle size={size} background={background}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Circle>
  );
}

export function CategoryIcon({
  category,
  size = sizes.avatar,
}: {
  category: Category;
  size?: number;
}): ReactElement {
  const {icon, foreground, background} = CATEGORY_STYLES[category];
  return (
    <Circle size={size} background={background}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
