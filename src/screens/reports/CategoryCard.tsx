import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Category, ExpenseStatus, StatusTotal} from '../../api';
import {Card, Divider, Text} from '../../components';
import {isCountedAsSpent} from '../../components/timeline';
import {CATEGORY_STYLES, spacing} from '../../theme';
import {CategoryDonut} from './CategoryDonut';
import type {ReportBreakdown} from './reportBreakdown';
import {REPORT_STATUSES} from './reportFilters';
import {TotalCell} from './TotalCell';

/** On a narrower screen, the legend beside the donut has one column instead of two. */
const MIN_TWO_COLUMN_WIDTH = 375;

interface CategoryCardProps {
  breakdown: ReportBreakdown;
  statusTotals: StatusTotal[];
  onPressCategory: (category: Category) => void;
  onPressStatus: (status: ExpenseStatus) => void;
}

export function CategoryCard({
  breakdown,
  statusTotals,
  onPressCategory,
  onPressStatus,
}: CategoryCardProps): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const orderedTotals = REPORT_STATUSES.flatMap(status =>
    statusTotals.filter(group => group.status === status && group.count > 0),
  );
  const isCrowded = orderedTotals.length > 3;
  return (
    <Card title={t('totals.byCategory')}>
      <View style={styles.chart}>
        <CategoryDonut
          breakdown={breakdown}
          onPressCategory={onPressCategory}
        />
        <View style={[styles.legend, hasTwoColumns && styles.twoColumns]}>
          {breakdown.categories.map(({category, amount}) => (
            <TotalCell
              key={category}
              label={t(`common:category.${category}`)}
              amount={amount}
              markerColor={CATEGORY_STYLES[category].foreground}
              minWidth="50%"
              onPress={() => onPressCategory(category)}
            />
          ))}
        </View>
      </View>
      <Divider />
      <View style={[styles.statuses, isCrowded && styles.spread]}>
        {orderedTotals.map(({status, total}) => (
          <TotalCell
            key={status}
            label={t(`common:status.${status}`)}
            amount={total}
            minWidth={isCrowded ? 'auto' : '33%'}
            onPress={() => onPressStatus(status)}
          />
        ))}
      </View>
      {orderedTotals.some(({status}) => !isCountedAsSpent(status)) && (
        <Text variant="caption" color="textSecondary">
          {t('totals.notSpentHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  legend: {flexGrow: 1, marginRight: -spacing.md},
  twoColumns: {flexBasis: 0, flexDirection: 'row', flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  statuses: {
    marginRight: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
  },
});
