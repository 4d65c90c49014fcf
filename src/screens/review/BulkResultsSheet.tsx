import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BulkApprovalOutcome, ExpenseListItem} from '../../api';
import {
  Amount,
  Badge,
  Button,
  ListRow,
  RowGroup,
  Sheet,
  StatusBadge,
} from '../../components';
import {spacing} from '../../theme';
import {formatMemberName} from '../../utils';

export interface ApprovalResult {
  expense: ExpenseListItem;
  outcome: BulkApprovalOutcome;
}

interface BulkResultsSheetProps {
  results: readonly ApprovalResult[];
  onOpenExpense: (expenseId: string) => void;
  onClose: () => void;
}

/** Lists the outcome of each expense, with the skipped ones first. */
export function BulkResultsSheet({
  results,
  onOpenExpense,
  onClose,
}: BulkResultsSheetProps): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const approved = results.filter(({outcome}) => outcome === 'approved');
  const skipped = results.filter(({outcome}) => outcome !== 'approved');

  function renderResult({expense, outcome}: ApprovalResult): ReactElement {
    const isApproved = outcome === 'approved';
    const canOpen = !isApproved && outcome !== 'not_found';
    return (
      <ListRow
        key={expense.id}
        title={formatMemberName(expense.member_name)}
        subtitle={
          isApproved
            ? t(`common:category.${expense.category}`)
            : t(`results.outcomes.${outcome}`)
        }
        subtitleColor={isApproved ? 'textSecondary' : 'warning'}
        trailing={
          <>
            <Amount value={expense.amount} />
            {isApproved ? (
              <StatusBadge status="approved" />
            ) : (
              <Badge
                tone="warning"
                icon="alert-outline"
                label={t('results.skipped')}
              />
            )}
          </>
        }
        hasChevron={canOpen}
        onPress={canOpen ? () => onOpenExpense(expense.id) : undefined}
      />
    );
  }

  return (
    <Sheet
      isVisible={results.length > 0}
      onClose={onClose}
      title={t('results.title', {
        approvedCount: approved.length,
        total: results.length,
      })}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <View style={styles.rows}>
        <RowGroup>{[...skipped, ...approved].map(renderResult)}</RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg},
});
