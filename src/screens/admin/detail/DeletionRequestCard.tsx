import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '../../../components';
import {useExport} from '../../../hooks';
import {
  formatFullDate,
  getCalendarDate,
  getToday,
  MIN_DATE,
} from '../../../utils';
import {NoticeCard} from './NoticeCard';

interface DeletionRequestCardProps {
  memberId: string;
  dueAt: string;
  hasBills: boolean;
}

export function DeletionRequestCard({
  memberId,
  dueAt,
  hasBills,
}: DeletionRequestCardProps): ReactElement {
  const {t} = useTranslation(['members', 'reports']);
  const {exportBills, errorMessage} = useExport();
  return (
    <>
      <NoticeCard
        icon="delete-clock-outline"
        tone="danger"
        title={t('deletion.title')}
        message={t('deletion.message', {
          date: formatFullDate(getCalendarDate(dueAt)),
        })}>
        {hasBills && (
          <Button
            variant="tonal"
            icon="download"
            label={t('reports:export.bills')}
            onPress={() =>
              exportBills({from: MIN_DATE, to: getToday(), member: memberId})
            }
          />
        )}
      </NoticeCard>
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
    </>
  );
}
