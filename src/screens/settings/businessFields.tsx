import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {TextField, type FieldProps} from '../../components';
import {createAmountRule, createNameRule} from '../../utils';

export const businessSchema = object({
  name: createNameRule({min: 2}),
  threshold: createAmountRule({min: 0}),
});

type BusinessFieldProps<Values extends FieldValues> = Omit<
  FieldProps<Values>,
  'label'
>;

export function BusinessNameField<Values extends FieldValues>(
  props: BusinessFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <TextField
      {...props}
      kind="name"
      autoComplete="organization"
      label={t('business.name')}
    />
  );
}

export function ThresholdField<Values extends FieldValues>(
  props: BusinessFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <TextField
      {...props}
      kind="amount"
      label={t('business.threshold')}
      hint={t('business.thresholdHint')}
    />
  );
}
