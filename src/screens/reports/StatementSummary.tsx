import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StatementLine} from '../../api';
import {Amount, BalanceCard, RowGroup, SettingsRow} from '../../components';
import {useMembership} from '../../hooks';
import {
  formatDate,
  formatMoney,
  getToday,
  sumAmounts,
  type DateRange,
  type Paise,
} from '../../utils';

type Figure = Exclude<keyof StatementLine, 'member_id' | 'member_name'>;

interface StatementSummaryProps {
  lines: StatementLine[];
  range: DateRange;
}

/** Adds up `lines`, as a sum that leads from the first day to the last. */
export function StatementSummary({
  lines,
  range,
}: StatementSummaryProps): ReactElement {
  const {t} = useTranslation('reports');
  const {role} = useMembership();
  const isCurrent = range.to >= getToday();
  const closingLabel = t(isCurrent ? 'statement.current' : 'statement.closing');

  function sumFigure(figure: Figure): Paise {
    return sumAmounts(lines.map(line => line[figure]));
  }

  function describeDebt(amount: string): string {
    if (!isCurrent) {
      return t('statement.wasOwed', {amount, date: formatDate(range.to)});
    }
    return t(
      role === 'admin' ? 'statement.owedToEmployee' : 'statement.owedToYou',
      {amount},
    );
  }

  const closing = sumFigure('closing_balance');
  const returned = sumFigure('returned_total');
  return (
    <>
      <BalanceCard
        label={closingLabel}
        amount={closing}
        caption={closing < 0 ? describeDebt(formatMoney(-closing)) : undefined}
      />
      <RowGroup>
        <SettingsRow
          label={t('statement.opening')}
          description={formatDate(range.from)}
          trailing={
            <Amount
              testID="statement-opening"
              value={sumFigure('opening_balance')}
            />
          }
        />
        <SettingsRow
          label={t('statement.given')}
          trailing={
            <Amount
              testID="statement-given"
              value={sumFigure('assigned_total')}
              showPlus
            />
          }
        />
        {returned > 0 && (
          <SettingsRow
            label={t('statement.returned')}
            trailing={
              <Amount
                testID="statement-returned"
                value={-returned}
                color="text"
              />
            }
          />
        )}
        <SettingsRow
          label={t('statement.spent')}
          description={t('statement.spentDescription')}
          trailing={
            <Amount
              testID="statement-spent"
              value={-sumFigure('expense_total')}
              color="text"
            />
          }
        />
        <SettingsRow
          label={closingLabel}
          description={formatDate(isCurrent ? getToday() : range.to)}
          trailing={
            <Amount
              testID="statement-closing"
              value={closing}
              variant="title"
            />
          }
        />
      </RowGroup>
    </>
  );
}
