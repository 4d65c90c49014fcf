import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useApproveExpensesMutation} from '../../api';
import {Banner, Button, Text, TextLink} from '../../components';
import {useIsOnline} from '../../hooks';
import {spacing} from '../../theme';
import {formatMoney, sumAmounts} from '../../utils';
import type {ApprovalResult} from './BulkResultsSheet';
import {getFailureMessage} from './getFailureMessage';
import {PlanGate} from './PlanGate';
import {MAX_SELECTION_SIZE, type Selection} from './useSelection';

interface BulkApprovalBarProps {
  selection: Selection;
  onResults: (results: ApprovalResult[]) => void;
}

export function BulkApprovalBar({
  selection,
  onResults,
}: BulkApprovalBarProps): ReactElement {
  const {t} = useTranslation('review');
  const isOnline = useIsOnline();
  const [approveExpenses] = useApproveExpensesMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const {expenses} = selection;
  const isEmpty = expenses.length === 0;
  const total = sumAmounts(expenses.map(({amount}) => amount));

  async function approveSelection(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const {items} = await approveExpenses({
        bulkApproval: {items: expenses.map(({id, version}) => ({id, version}))},
      }).unwrap();
      const outcomes = new Map(items.map(({id, outcome}) => [id, outcome]));
      selection.stop();
      onResults(
        expenses.map(expense => ({
          expense,
          outcome: outcomes.get(expense.id) ?? 'not_found',
        })),
      );
    } catch (error) {
      setErrorMessage(getFailureMessage(error));
    }
  }

  return (
    <PlanGate>
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
      {expenses.length === MAX_SELECTION_SIZE && (
        <Text role="alert" variant="small" color="textSecondary">
          {t('queue.selectionLimit', {limit: MAX_SELECTION_SIZE})}
        </Text>
      )}
      <View style={styles.bar}>
        <TextLink
          label={t(isEmpty ? 'queue.selectAll' : 'queue.selectNone')}
          onPress={isEmpty ? selection.selectAll : selection.clear}
        />
        <Button
          variant="success"
          label={
            isEmpty
              ? t('decision.approve')
              : t('queue.approveSelected', {
                  selectedCount: expenses.length,
                  amount: formatMoney(total),
                })
          }
          disabled={isEmpty || !isOnline}
          onPress={approveSelection}
          style={styles.button}
        />
      </View>
    </PlanGate>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  button: {flex: 1},
});
