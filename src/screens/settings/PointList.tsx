import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, Text, type IconName} from '../../components';
import {spacing, type ColorName} from '../../theme';

interface PointListProps {
  points: string[];
  icon: IconName;
  color: ColorName;
}

export function PointList({points, icon, color}: PointListProps): ReactElement {
  return (
    <View style={styles.list}>
      {points.map(point => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={20} color={color} />
          <Text style={styles.text}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  point: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
