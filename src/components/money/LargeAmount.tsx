import type {ReactElement} from 'react';

import {useTheme, type ColorName} from '../../theme';
import {formatMoney, type Paise} from '../../utils';
import {Amount} from './Amount';
import {useFittingFontSize} from './useFittingFontSize';

interface LargeAmountProps {
  /** Paise, or the API's decimal string. */
  value: Paise | string;
  color?: ColorName;
}

/** A card's main figure, in the largest size that fits the card. */
export function LargeAmount({value, color}: LargeAmountProps): ReactElement {
  const {typography} = useTheme().theme;
  const fontSize = useFittingFontSize(
    formatMoney(value),
    typography.variants.balance.fontSize,
  );
  return (
    <Amount value={value} variant="balance" color={color} style={{fontSize}} />
  );
}
