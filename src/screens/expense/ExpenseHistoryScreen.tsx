import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  useExpenseHistoryInfiniteQuery,
  type ExpenseAction,
  type ExpenseEventResponse,
} from '../../api';
import {
  EmptyState,
  IconAvatar,
  PagedList,
  RowsSkeleton,
  Text,
  type IconName,
} from '../../components';
import {describeChange} from '../../components/expense';
import {usePagedLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {spacing, type Tone} from '../../theme';
import {
  formatMemberName,
  formatTimestamp,
  joinDetails,
  translateRejectReason,
} from '../../utils';

const ACTION_STYLES: Record<ExpenseAction, {icon: IconName; tone: Tone}> = {
  submitted: {icon: 'send-outline', tone: 'primary'},
  edited: {icon: 'pencil-outline', tone: 'primary'},
  resubmitted: {icon: 'send-outline', tone: 'primary'},
  approved: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'danger'},
  reopened: {icon: 'lock-open-variant-outline', tone: 'warning'},
  withdrawn: {icon: 'undo-variant', tone: 'neutral'},
};

function EventRow({event}: {event: ExpenseEventResponse}): ReactElement {
  const {t} = useTranslation('review');
  const {action, actor_name, created_at, changes, reason} = event;
  const details = changes.map(describeChange);
  if (reason) {
    details.push(t('history.reason', {reason: translateRejectReason(reason)}));
  }
  return (
    <View accessible style={styles.row}>
      <IconAvatar {...ACTION_STYLES[action]} />
      <View style={styles.body}>
        <Text variant="rowTitle">{t(`history.actions.${action}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatMemberName(actor_name),
            formatTimestamp(created_at),
          )}
        </Text>
        {details.map(detail => (
          <Text key={detail} style={styles.detail}>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ExpenseHistoryScreen({
  route,
}: ScreenProps<'ExpenseHistory'>): ReactElement {
  const {t} = useTranslation('review');
  const {expenseId} = route.params;
  const query = usePagedLoadState(useExpenseHistoryInfiniteQuery({expenseId}));
  return (
    <PagedList
      query={query}
      getKey={event => event.id}
      renderItem={event => <EventRow event={event} />}
      skeleton={<RowsSkeleton rowCount={3} />}
      empty={
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {flex: 1, paddingTop: 2},
  detail: {marginTop: spacing.xs},
});
