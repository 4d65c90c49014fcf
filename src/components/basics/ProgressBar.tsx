import type {ReactElement} from 'react';
import {View} from 'react-native';

import {makeStyles, radius} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
}

/** Decorative: the text beside the bar states its value. */
export function ProgressBar({fraction}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.ceil(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
