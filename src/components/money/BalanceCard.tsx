import type {ReactElement} from 'react';
import {View} from 'react-native';

import {makeStyles, spacing} from '../../theme';
import {convertToPaise, type Paise} from '../../utils';
import type {Action} from '../basics/Button';
import {Card} from '../basics/Card';
import {Divider} from '../basics/Divider';
import {Text} from '../basics/Text';
import {TextLink} from '../basics/TextLink';
import {useIsLargeText} from '../basics/useIsLargeText';
import {LargeAmount} from './LargeAmount';
import {StatRow, type Stat} from './StatRow';

interface BalanceCardProps {
  label: string;
  /** Paise, or the API's decimal string. */
  amount: Paise | string;
  /** A sentence under the figure, such as the explanation of a negative balance. */
  caption?: string;
  stats?: Stat[];
  /** A link opposite `label`, or under the figure with large text. */
  action?: Action;
}

/** Blue, unless the amount is negative: red is unreadable on blue. */
export function BalanceCard({
  label,
  amount,
  caption,
  stats = [],
  action,
}: BalanceCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNegative = convertToPaise(amount) < 0;

  const figureColor = isNegative ? 'danger' : 'onPrimary';
  return (
    <Card style={!isNegative && styles.filled}>
      <View accessible>
        <Text
          variant="small"
          color={isNegative ? 'textSecondary' : 'onPrimary'}>
          {label}
        </Text>
        <LargeAmount value={amount} color={figureColor} />
        {caption !== undefined && <Text color={figureColor}>{caption}</Text>}
      </View>
      {action && (
        <TextLink
          {...action}
          color={isNegative ? 'link' : 'onPrimary'}
          style={isLargeText ? styles.inlineAction : styles.cornerAction}
        />
      )}
      {stats.length > 0 && (
        <>
          <Divider color={isNegative ? 'divider' : 'primaryDivider'} />
          <StatRow stats={stats} isOnPrimary={!isNegative} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  filled: {backgroundColor: colors.primary},
  cornerAction: {position: 'absolute', top: 0, right: spacing.lg},
  inlineAction: {alignSelf: 'flex-start'},
}));
