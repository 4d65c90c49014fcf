import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StatementLine} from '../../api';
import {Amount, ListRow} from '../../components';
import {
  formatMemberName,
  formatMoney,
  joinDetails,
  parseApiAmount,
} from '../../utils';

interface StatementRowProps {
  line: StatementLine;
  onPress: () => void;
}

export function StatementRow({line, onPress}: StatementRowProps): ReactElement {
  const {t} = useTranslation('reports');

  function describeAmount(
    key: 'opening' | 'given' | 'returned' | 'spent',
    amount: string,
  ): string | false {
    return (
      parseApiAmount(amount) !== 0 &&
      t(`statement.line.${key}`, {amount: formatMoney(amount)})
    );
  }

  return (
    <ListRow
      testID="statement-row"
      title={formatMemberName(line.member_name)}
      subtitle={
        joinDetails(
          describeAmount('opening', line.opening_balance),
          describeAmount('given', line.assigned_total),
          describeAmount('returned', line.returned_total),
          describeAmount('spent', line.expense_total),
        ) || undefined
      }
      trailing={<Amount value={line.closing_balance} />}
      onPress={onPress}
    />
  );
}
