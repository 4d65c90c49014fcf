import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {
  CashAssignmentDetailResponse,
  CashCorrectionResponse,
} from '../../api';
import {DetailRow, RowGroup, SectionHeader, Text} from '../../components';
import {spacing} from '../../theme';
import {
  formatDay,
  formatMemberName,
  formatMoney,
  formatTimestamp,
  joinDetails,
} from '../../utils';

function CorrectionRow({
  correction,
}: {
  correction: CashCorrectionResponse;
}): ReactElement {
  const {t} = useTranslation('cash');
  return (
    <View accessible style={styles.correction}>
      <Text variant="rowTitle">
        {t('detail.correction', {
          previousAmount: formatMoney(correction.previous_amount),
          amount: formatMoney(correction.amount),
        })}
      </Text>
      {correction.reason !== '' && <Text>{correction.reason}</Text>}
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          formatMemberName(correction.created_by_name),
          formatTimestamp(correction.created_at),
        )}
      </Text>
    </View>
  );
}

export function CashFacts({
  cash,
}: {
  cash: CashAssignmentDetailResponse;
}): ReactElement {
  const {t} = useTranslation(['cash', 'common']);
  return (
    <>
      <RowGroup>
        <DetailRow
          icon="account-outline"
          label={t(`detail.member.${cash.kind}`)}
          value={formatMemberName(cash.member_name)}
        />
        <DetailRow
          icon="calendar-outline"
          label={t('common:fields.date')}
          value={formatDay(cash.date)}
        />
        {cash.note !== '' && (
          <DetailRow
            icon="text"
            label={t('common:fields.note')}
            value={cash.note}
          />
        )}
        <DetailRow
          icon="account-edit-outline"
          label={t('detail.recordedBy')}
          value={formatMemberName(cash.created_by_name)}
        />
        {cash.confirmed_at !== null && (
          <DetailRow
            icon="check-circle-outline"
            label={t('detail.receivedAt')}
            value={formatTimestamp(cash.confirmed_at)}
          />
        )}
      </RowGroup>
      {cash.corrections.length > 0 && (
        <>
          <SectionHeader title={t('detail.corrections')} />
          <RowGroup>
            {cash.corrections.map(correction => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  correction: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
