import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {useTheme, type ColorName} from '../../theme';
import {formatMoney, type Paise} from '../../utils';
import {Amount} from './Amount';
import {useFittingFontSize} from './useFittingFontSize';

const MAX_FONT_SCALE = 1.5;

interface LargeAmountProps {
  /** Paise, or the API's decimal string. */
  value: Paise | string;
  color?: ColorName;
}

/** A card's main figure, in the largest size that fits the card. */
export function LargeAmount({value, color}: LargeAmountProps): ReactElement {
  const {balance} = useTheme().theme.typography.variants;
  // The system scale is applied before the fit, so that it cannot truncate the figure.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = useFittingFontSize(
    formatMoney(value),
    balance.fontSize * scale,
  );
  return (
    <Amount
      value={value}
      variant="balance"
      color={color}
      allowFontScaling={false}
      // Amount derives its minimum height from this limit.
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{fontSize, lineHeight: balance.lineHeight * scale}}
    />
  );
}
