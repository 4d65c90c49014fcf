import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, ChoiceChips, type Option} from '../../components';
import {
  formatAmountInput,
  formatMoney,
  PAISE_PER_RUPEE,
  type Paise,
} from '../../utils';

const COMMON_AMOUNT_OPTIONS: Option<Paise>[] = [
  500, 1_000, 2_000, 3_000, 5_000, 10_000,
]
  .map(rupees => rupees * PAISE_PER_RUPEE)
  .map(value => ({value, label: formatMoney(value)}));

interface QuickAmountsProps {
  options?: Option<Paise>[];
  value: Paise | undefined;
  /** Receives the text for the amount field. */
  onSelect: (text: string) => void;
}

export function QuickAmounts({
  options = COMMON_AMOUNT_OPTIONS,
  value,
  onSelect,
}: QuickAmountsProps): ReactElement {
  const {t} = useTranslation('cash');
  return (
    <Card>
      <ChoiceChips
        label={t('quickAmounts')}
        options={options}
        columnCount={Math.min(options.length, 3)}
        value={value}
        onChange={amount => onSelect(formatAmountInput(amount))}
      />
    </Card>
  );
}
