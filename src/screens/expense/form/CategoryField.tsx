import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card, ChoiceChips, FieldError} from '../../../components';
import {CATEGORIES, CATEGORY_STYLES} from '../../../theme';
import type {ExpenseValues} from './formValues';

export function CategoryField({
  control,
}: {
  control: Control<ExpenseValues>;
}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'category'});
  return (
    <Card title={t('fields.category')}>
      <FieldError message={fieldState.error?.message} />
      <ChoiceChips
        label={t('fields.category')}
        columnCount={3}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_STYLES[value].icon,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
