import type {ReactElement} from 'react';

import type {ColorName} from '../../theme';
import {convertToPaise, formatMoney, type Paise} from '../../utils';
import {Text, type TextProps} from '../basics/Text';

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
  ...props
}: AmountProps): ReactElement {
  const paise = convertToPaise(value);
  return (
    <Text
      variant="rowTitle"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
      color={props.color ?? getAmountColor(paise, showPlus)}>
      {formatMoney(paise, {showPlus})}
    </Text>
  );
}
