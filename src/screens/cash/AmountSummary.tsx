import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {
  Card,
  IconAvatar,
  LargeAmount,
  Text,
  type IconName,
} from '../../components';
import {spacing, type Tone} from '../../theme';

interface AmountSummaryProps {
  icon: IconName;
  tone: Tone;
  label: string;
  amount: string;
  children?: ReactNode;
}

/** The card at the top of a cash record or request. */
export function AmountSummary({
  icon,
  tone,
  label,
  amount,
  children,
}: AmountSummaryProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconAvatar icon={icon} tone={tone} size={56} />
      <Text color="textSecondary" align="center" style={styles.label}>
        {label}
      </Text>
      <LargeAmount value={amount} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl},
  label: {marginTop: spacing.sm},
});
