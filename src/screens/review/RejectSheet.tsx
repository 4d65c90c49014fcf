import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Button,
  ChoiceChips,
  Sheet,
  TextField,
  type SheetControlProps,
} from '../../components';
import {formatMoney, getPresetRejectReasons} from '../../utils';
import type {ExpenseReview} from './useExpenseReview';
import {MAX_REASON_LENGTH, type RejectForm} from './useRejectForm';

interface RejectSheetProps extends SheetControlProps {
  review: ExpenseReview;
  /** Outlives the sheet, so that closing it keeps the typed reason. */
  form: RejectForm;
  onReject: (reason: string) => Promise<void>;
}

export function RejectSheet({
  review: {expense, errorMessage},
  form: {control, handleSubmit, setValue},
  onReject,
  ...sheetProps
}: RejectSheetProps): ReactElement {
  const {t} = useTranslation('review');
  const reason = useWatch({control, name: 'reason'});
  const presets = getPresetRejectReasons();
  return (
    <Sheet
      {...sheetProps}
      title={t('reject.title', {amount: formatMoney(expense.amount)})}
      footer={
        <>
          {errorMessage !== undefined && (
            <Banner tone="danger" message={errorMessage} />
          )}
          <Button
            variant="danger"
            label={t('reject.submit')}
            onPress={handleSubmit(values => onReject(values.reason))}
          />
        </>
      }>
      <TextField
        control={control}
        name="reason"
        label={t('reject.reason')}
        hint={t('reject.hint', {name: expense.member_name})}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <ChoiceChips
        label={t('reject.presetsLabel')}
        options={presets.map(preset => ({value: preset, label: preset}))}
        value={reason}
        onChange={preset => setValue('reason', preset, {shouldValidate: true})}
      />
    </Sheet>
  );
}
