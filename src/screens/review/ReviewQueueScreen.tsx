import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseListItem} from '../../api';
import {EmptyState, PagedList, SectionHeader, Text} from '../../components';
import {BulkApprovalBar} from './BulkApprovalBar';
import {BulkResultsSheet, type ApprovalResult} from './BulkResultsSheet';
import {QueueRow} from './QueueRow';
import {useReviewQueue} from './useReviewQueue';
import {useSelection} from './useSelection';

export function ReviewQueueScreen(): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const {query, expenses, pendingCount} = useReviewQueue();
  const selection = useSelection(expenses);
  const [results, setResults] = useState<ApprovalResult[]>([]);
  const selectedIds = new Set(selection.expenses.map(({id}) => id));

  function openExpense(expenseId: string): void {
    setResults([]);
    navigation.navigate('ExpenseReview', {expenseId});
  }

  function renderRow(expense: ExpenseListItem): ReactElement {
    const toggle = () => selection.toggle(expense);
    return (
      <QueueRow
        expense={expense}
        isSelecting={selection.isActive}
        isSelected={selectedIds.has(expense.id)}
        onPress={selection.isActive ? toggle : () => openExpense(expense.id)}
        onLongPress={toggle}
      />
    );
  }

  const header = selection.isActive ? (
    <SectionHeader
      title={t('queue.selected', {selectedCount: selectedIds.size})}
      action={{label: t('common:actions.cancel'), onPress: selection.stop}}
    />
  ) : (
    <SectionHeader
      title={t('queue.title', {pendingCount})}
      action={{label: t('queue.select'), onPress: selection.start}}
    />
  );

  return (
    <>
      <PagedList
        query={{...query, offlineMessage: t('offline')}}
        getKey={expense => expense.id}
        renderItem={renderRow}
        header={expenses.length > 0 && header}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
            action={{
              label: t('queue.emptyAction'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Reports'}),
            }}
          />
        }
        footer={
          selection.isActive && (
            <>
              {expenses.some(expense => expense.is_possible_duplicate) && (
                <Text variant="caption" color="textSecondary">
                  {t('queue.duplicatesSkipped')}
                </Text>
              )}
              <BulkApprovalBar selection={selection} onResults={setResults} />
            </>
          )
        }
      />
      <BulkResultsSheet
        results={results}
        onOpenExpense={openExpense}
        onClose={() => setResults([])}
      />
    </>
  );
}
