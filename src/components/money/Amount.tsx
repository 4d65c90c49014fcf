import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {useTheme, type ColorName} from '../../theme';
import {convertToPaise, formatMoney, type Paise} from '../../utils';
import {MAX_FONT_SCALE, Text, type TextProps} from '../basics/Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  /** Paise, or the API's decimal string. */
  value: Paise | string;
  /** Shows a positive amount in green, with a plus sign. */
  showPlus?: boolean;
}

function getAmountColor(paise: Paise, showPlus: boolean): ColorName {
  if (paise < 0) {
    return 'danger';
  }
  return showPlus && paise > 0 ? 'success' : 'text';
}

export function Amount({
  value,
  showPlus = false,
  variant = 'rowTitle',
  style,
  ...props
}: AmountProps): ReactElement {
  const paise = convertToPaise(value);
  const {lineHeight} = useTheme().theme.typography.variants[variant];
  const scale = Math.min(
    useWindowDimensions().fontScale,
    props.maxFontSizeMultiplier ?? MAX_FONT_SCALE,
  );
  // In a box that rounding leaves shorter than lineHeight, no font size fits, and React Native draws 4 pt text.
  const roundingSlack = {minHeight: lineHeight * scale + 1, marginBottom: -1};
  return (
    <Text
      variant={variant}
      style={[roundingSlack, style]}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
      color={props.color ?? getAmountColor(paise, showPlus)}>
      {formatMoney(paise, {showPlus})}
    </Text>
  );
}
