import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {object} from 'yup';

import {i18n} from '../../i18n';
import {createTextRule} from '../../utils';

export const MAX_REASON_LENGTH = 200;

const schema = object({
  reason: createTextRule({
    max: MAX_REASON_LENGTH,
    getRequiredMessage: () => i18n.t('review:reject.reasonRequired'),
  }),
});

export type RejectForm = UseFormReturn<{reason: string}>;

export function useRejectForm(): RejectForm {
  return useForm({resolver: yupResolver(schema), defaultValues: {reason: ''}});
}
