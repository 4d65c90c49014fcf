import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ExpenseDetailResponse} from '../../api';
import {Badge, RowGroup, Text} from '../../components';
import {spacing} from '../../theme';
import {
  formatDay,
  formatMemberName,
  formatMoney,
  formatTimestamp,
} from '../../utils';

export type ExpensePair = readonly [
  ExpenseDetailResponse,
  ExpenseDetailResponse,
];

/** Returns the label and the displayed value of each compared field. */
function describeFields(
  expense: ExpenseDetailResponse,
  t: TFunction<['review', 'common']>,
): [label: string, value: string][] {
  return [
    [t('common:fields.amount'), formatMoney(expense.amount)],
    [t('common:role.employee'), formatMemberName(expense.member_name)],
    [t('common:fields.date'), formatDay(expense.date)],
    [t('common:fields.category'), t(`common:category.${expense.category}`)],
    [t('common:fields.site'), expense.site_name ?? ''],
    [t('common:fields.note'), expense.note],
    [t('duplicate.added'), formatTimestamp(expense.created_at)],
  ];
}

export function ComparisonTable({pair}: {pair: ExpensePair}): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const otherFields = describeFields(pair[1], t);
  const rows = describeFields(pair[0], t)
    .map(([label, value], index) => ({
      label,
      values: [value, otherFields[index][1]],
    }))
    .filter(({values}) => values.some(Boolean));
  return (
    <RowGroup>
      {rows.map(({label, values}) => (
        <View key={label} accessible style={styles.row}>
          <View style={styles.heading}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {values[0] === values[1] && (
              <Badge tone="warning" icon="equal" label={t('duplicate.same')} />
            )}
          </View>
          <View style={styles.values}>
            {values.map((value, index) => (
              <Text key={index} style={styles.value}>
                {value || '–'}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  values: {flexDirection: 'row', gap: spacing.md},
  value: {flex: 1},
});
