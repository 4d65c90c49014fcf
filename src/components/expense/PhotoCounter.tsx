import type {ReactElement} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';

interface PhotoCounterProps {
  index: number;
  count: number;
}

/** Lies over the bottom right corner of a photo, and signals that it can be enlarged. */
export function PhotoCounter({index, count}: PhotoCounterProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.counter}>
      <Icon name="magnify-plus-outline" size={16} color="onPrimary" />
      {count > 1 && (
        <Text variant="badge" color="onPrimary">
          {`${index + 1} / ${count}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  counter: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
}));
