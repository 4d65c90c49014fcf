import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {makeStyles, radius, spacing} from '../../theme';
import {Text} from './Text';

interface CardProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, children, style}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
