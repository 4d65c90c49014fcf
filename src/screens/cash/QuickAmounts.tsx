import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Card,
  ChoiceChips,
  type FieldProps,
  type Option,
} from '../../components';
import {
  formatAmountInput,
  formatMoney,
  PAISE_PER_RUPEE,
  parseAmountInput,
  type Paise,
} from '../../utils';

const COMMON_AMOUNT_OPTIONS: Option<Paise>[] = [
  500, 1_000, 2_000, 3_000, 5_000, 10_000,
]
  .map(rupees => rupees * PAISE_PER_RUPEE)
  .map(value => ({value, label: formatMoney(value)}));

interface QuickAmountsProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  options?: Option<Paise>[];
}

/** Chips that fill the amount field `name`. */
export function QuickAmounts<Values extends FieldValues>({
  control,
  name,
  options = COMMON_AMOUNT_OPTIONS,
}: QuickAmountsProps<Values>): ReactElement {
  const {t} = useTranslation('cash');
  const {field} = useController({control, name});
  return (
    <Card>
      <ChoiceChips
        label={t('quickAmounts')}
        options={options}
        columnCount={Math.min(options.length, 3)}
        value={parseAmountInput(field.value).paise}
        onChange={amount => field.onChange(formatAmountInput(amount))}
      />
    </Card>
  );
}
