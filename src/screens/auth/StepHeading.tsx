import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components';
import {spacing} from '../../theme';

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({title, message}: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs, marginBottom: spacing.xs},
});
