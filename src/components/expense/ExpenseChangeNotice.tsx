import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseDetailResponse} from '../../api';
import {Banner} from '../feedback/Banner';
import {describeChange, getExpenseChanges} from './expenseChanges';

interface ExpenseChangeNoticeProps {
  /** The version that the user saw first. */
  previous: ExpenseDetailResponse;
  current: ExpenseDetailResponse;
}

/** Lists what differs between two versions. Renders nothing unless `current` is newer. */
export function ExpenseChangeNotice({
  previous,
  current,
}: ExpenseChangeNoticeProps): ReactElement | null {
  const {t} = useTranslation(['review', 'common']);
  if (current.version <= previous.version) {
    return null;
  }
  const lines = getExpenseChanges(previous, current).map(describeChange);
  if (previous.status !== current.status) {
    lines.push(
      t('changes.line', {
        field: t('changes.status'),
        before: t(`common:status.${previous.status}`),
        after: t(`common:status.${current.status}`),
      }),
    );
  }
  return (
    <Banner
      tone="warning"
      icon="update"
      title={t('changes.title')}
      message={lines.join('\n') || t('changes.sameDetails')}
    />
  );
}
