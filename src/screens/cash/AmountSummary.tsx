import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Amount, Card, IconAvatar, Text, type IconName} from '../../components';
import {useFittingFontSize} from '../../components/money/useFittingFontSize';
import {spacing, useTheme, type Tone} from '../../theme';
import {formatMoney} from '../../utils';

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
  const {typography} = useTheme().theme;
  const fontSize = useFittingFontSize(
    formatMoney(amount),
    typography.variants.balance.fontSize,
  );
  return (
    <Card style={styles.card}>
      <IconAvatar icon={icon} tone={tone} size={56} />
      <Text color="textSecondary" align="center" style={styles.label}>
        {label}
      </Text>
      <Amount value={amount} variant="balance" style={{fontSize}} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl},
  label: {marginTop: spacing.sm},
});
