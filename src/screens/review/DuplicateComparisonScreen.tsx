import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useGetExpenseQuery} from '../../api';
import {
  Banner,
  Button,
  ButtonRow,
  QueryState,
  Screen,
  StatusBadge,
  Text,
} from '../../components';
import {BillPhotoPager, ExpenseSkeleton} from '../../components/expense';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {ComparisonTable, type ExpensePair} from './ComparisonTable';

const PHOTO_HEIGHT = 200;

function Comparison({pair}: {pair: ExpensePair}): ReactElement {
  const {t} = useTranslation('review');
  const [current, other] = pair;
  const match = current.duplicates.find(({id}) => id === other.id)?.match;
  return (
    <>
      {match ? (
        <Banner
          tone="warning"
          icon="content-copy"
          title={t(`duplicate.matches.${match}`)}
          message={t('duplicate.advice')}
        />
      ) : (
        <Banner tone="neutral" message={t('duplicate.noLongerMatching')} />
      )}
      <View style={styles.columns}>
        {pair.map(expense => (
          <View key={expense.id} style={styles.column}>
            <View style={styles.heading}>
              <Text role="heading" variant="label">
                {t(
                  expense === current ? 'duplicate.current' : 'duplicate.other',
                )}
              </Text>
              <StatusBadge status={expense.status} />
            </View>
            <BillPhotoPager photos={expense.photos} height={PHOTO_HEIGHT} />
          </View>
        ))}
      </View>
      <ComparisonTable pair={pair} />
    </>
  );
}

export function DuplicateComparisonScreen({
  navigation,
  route,
}: ScreenProps<'DuplicateComparison'>): ReactElement {
  const {t} = useTranslation('review');
  const {expenseId, duplicateId} = route.params;
  const current = useGetExpenseQuery({expenseId});
  const other = useGetExpenseQuery({expenseId: duplicateId});
  const query = useLoadState<ExpensePair>({
    currentData: current.currentData &&
      other.currentData && [current.currentData, other.currentData],
    error: current.error ?? other.error,
  });

  return (
    <Screen
      footer={
        query.data && (
          <ButtonRow>
            <Button
              label={t('duplicate.reviewCurrent')}
              onPress={() => navigation.goBack()}
            />
            <Button
              variant="outline"
              label={t('duplicate.openOther')}
              onPress={() =>
                navigation.navigate('ExpenseReview', {expenseId: duplicateId})
              }
            />
          </ButtonRow>
        )
      }>
      <QueryState query={query} skeleton={<ExpenseSkeleton />}>
        {pair => <Comparison pair={pair} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1, gap: spacing.sm},
  heading: {alignItems: 'center', gap: spacing.xs},
});
