import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Amount,
  Card,
  ProgressBar,
  Text,
  TextLink,
  Touchable,
  useIsLargeText,
} from '../../components';
import {sizes, spacing} from '../../theme';
import {formatMoney, type Paise} from '../../utils';
import type {GroupAmount} from './reportBreakdown';

const INITIAL_ROW_COUNT = 8;
const ADDED_ROW_COUNT = 50;

interface GroupCardProps {
  title: string;
  /** Largest first. */
  groups: GroupAmount[];
  onPressGroup: (group: GroupAmount) => void;
  /** The part of the report's total that belongs to no group. */
  remainder?: {label: string; amount: Paise};
}

export function GroupCard({
  title,
  groups,
  onPressGroup,
  remainder,
}: GroupCardProps): ReactElement {
  const {t} = useTranslation('reports');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const isLargeText = useIsLargeText();
  const lineStyle = !isLargeText && styles.line;
  return (
    <Card title={title} style={styles.card}>
      {groups.slice(0, rowCount).map(group => (
        <Touchable
          key={group.id}
          aria-label={`${group.name}, ${formatMoney(group.amount)}`}
          onPress={() => onPressGroup(group)}
          style={styles.row}>
          <View style={lineStyle}>
            <Text numberOfLines={isLargeText ? 4 : 2} style={styles.name}>
              {group.name}
            </Text>
            <Amount
              value={group.amount}
              variant="label"
              style={styles.amount}
            />
          </View>
          <ProgressBar fraction={group.amount / groups[0].amount} />
        </Touchable>
      ))}
      {groups.length > rowCount && (
        <TextLink
          label={t('filters.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
      {!!remainder?.amount && (
        <View accessible style={[lineStyle, styles.remainder]}>
          <Text color="textSecondary" style={styles.name}>
            {remainder.label}
          </Text>
          <Amount
            value={remainder.amount}
            variant="label"
            color="textSecondary"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: 6,
    paddingTop: spacing.md,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  name: {flexShrink: 1},
  amount: {flexShrink: 0},
  remainder: {paddingTop: spacing.lg},
});
