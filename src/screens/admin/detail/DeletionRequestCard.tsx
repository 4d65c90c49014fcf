import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '../../../components';
import {
  formatFullDate,
  getCalendarDate,
  getToday,
  MIN_DATE,
} from '../../../utils';
import {useExport} from '../../reports/useExport';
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
  const {t} = useTranslation('members');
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
            label={t('deletion.downloadBills')}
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
