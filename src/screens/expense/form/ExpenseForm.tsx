import type {ReactElement, ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {
  DateField,
  FormScreen,
  NoteField,
  RowGroup,
  SelectField,
  useConfirm,
  type Option,
} from '../../../components';
import {useFormSubmit} from '../../../hooks';
import {
  formatMoney,
  parseAmountInput,
  parseApiAmount,
  type Paise,
} from '../../../utils';
import {CategoryField} from './CategoryField';
import {ExpenseAmountField} from './ExpenseAmountField';
import type {ExpenseValues} from './formValues';
import {PhotoField} from './PhotoField';
import {useActiveSites} from './useActiveSites';
import type {ExpenseFormState} from './useExpenseForm';
import {usePhotoCapture} from './usePhotoCapture';

const ERROR_FIELDS = {
  amount: 'amount',
  date: 'date',
  note: 'note',
  site_id: 'siteId',
  file: 'photos',
  photo_ids: 'photos',
  photo_too_large: 'photos',
  unsupported_photo: 'photos',
} as const;

interface ExpenseFormProps {
  form: ExpenseFormState;
  /** Resolves to the success message. */
  onSave: (values: ExpenseValues) => Promise<string>;
  /** The current balance, after waiting drafts. Undefined while it is unknown. */
  balance: Paise | undefined;
  /** The part of this expense that `balance` already includes. */
  countedAmount?: Paise;
  /** Names the form's initial site when the admin has since closed it. */
  initialSiteName?: string | null;
  /** Defaults to "Submit" with the typed amount. */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Why the expense can no longer be saved. */
  lockMessage?: string;
  notice?: ReactNode;
}

export function ExpenseForm({
  form,
  onSave,
  balance,
  countedAmount = 0,
  initialSiteName,
  submitLabel,
  isSubmitDisabled,
  lockMessage,
  notice,
}: ExpenseFormProps): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const confirm = useConfirm();
  const {control, formState} = form;
  const capture = usePhotoCapture(form);
  const typedAmount = parseAmountInput(
    useWatch({control, name: 'amount'}),
  ).paise;
  const availableBalance =
    balance === undefined ? undefined : balance + countedAmount;

  const initialSiteId = formState.defaultValues?.siteId;
  const siteOptions: Option<string>[] = useActiveSites().map(({id, name}) => ({
    value: id,
    label: name,
  }));
  if (
    initialSiteId &&
    !siteOptions.some(({value}) => value === initialSiteId)
  ) {
    const label = initialSiteName ?? t('form.closedSite');
    siteOptions.push({value: initialSiteId, label});
  }

  async function confirmOverspend(amount: Paise): Promise<boolean> {
    if (
      availableBalance === undefined ||
      amount <= Math.max(availableBalance, countedAmount)
    ) {
      return true;
    }
    return confirm({
      title: t('form.overspendTitle'),
      message: t('form.overspendMessage', {
        amount: formatMoney(amount - availableBalance),
      }),
      confirmLabel: t('form.overspendConfirm'),
      cancelLabel: t('common:discard.keepEditing'),
    });
  }

  const {submit, errorMessage} = useFormSubmit({
    form,
    errorFields: ERROR_FIELDS,
    save: async values =>
      (await confirmOverspend(parseApiAmount(values.amount)))
        ? onSave(values)
        : null,
  });

  function submitForm(): Promise<void> {
    // The keyboard would cover the errors of the photos and the category.
    Keyboard.dismiss();
    return submit();
  }

  const defaultSubmitLabel = typedAmount
    ? t('form.submitAmount', {amount: formatMoney(typedAmount)})
    : t('form.submit');

  return (
    <FormScreen
      errorMessage={lockMessage ?? errorMessage}
      submit={{
        label: submitLabel ?? defaultSubmitLabel,
        disabled: isSubmitDisabled || capture.resizingCount > 0,
        onPress: submitForm,
      }}>
      {notice}
      <ExpenseAmountField
        control={control}
        availableBalance={availableBalance}
      />
      <PhotoField control={control} capture={capture} />
      <CategoryField control={control} />
      <RowGroup>
        <DateField
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
        {siteOptions.length > 0 && (
          <SelectField
            control={control}
            name="siteId"
            icon="map-marker-outline"
            label={t('common:fields.site')}
            options={[{value: null, label: t('form.noSite')}, ...siteOptions]}
          />
        )}
        <NoteField
          control={control}
          name="note"
          label={t('common:fields.optionalNote')}
        />
      </RowGroup>
    </FormScreen>
  );
}
