import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, spacing} from '../../theme';
import {Divider} from '../basics/Divider';

interface RowContainerProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card. Consecutive slices form a whole card, also in a virtualized list. */
export function RowContainer({
  isFirst,
  isLast,
  children,
}: RowContainerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.container,
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowContainer
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </RowContainer>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {overflow: 'hidden', backgroundColor: colors.card},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: {marginHorizontal: spacing.lg},
}));
