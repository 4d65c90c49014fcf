import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card, CardSkeleton, SkeletonBlock} from '../../components';
import {radius, spacing} from '../../theme';
import {DONUT_SIZE} from './CategoryDonut';

export function ReportSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <SkeletonBlock width="30%" height={18} />
        <View style={styles.chart}>
          <SkeletonBlock
            width={DONUT_SIZE}
            height={DONUT_SIZE}
            borderRadius={radius.pill}
          />
          <View style={styles.legend}>
            <SkeletonBlock height={24} />
            <SkeletonBlock height={24} />
            <SkeletonBlock width="60%" height={24} />
          </View>
        </View>
        <SkeletonBlock height={32} />
      </Card>
      <CardSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  legend: {flex: 1, gap: spacing.lg},
});
