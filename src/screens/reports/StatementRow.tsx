import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StatementLine} from '../../api';
import {Amount, ListRow} from '../../components';
import {formatMemberName, formatMoney} from '../../utils';

interface StatementRowProps {
  line: StatementLine;
  onPress: () => void;
}

export function StatementRow({line, onPress}: StatementRowProps): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <ListRow
      testID="statement-row"
      title={formatMemberName(line.member_name)}
      subtitle={t('statement.givenAndSpent', {
        given: formatMoney(line.assigned_total),
        spent: formatMoney(line.expense_total),
      })}
      trailing={<Amount value={line.closing_balance} />}
      onPress={onPress}
    />
  );
}
