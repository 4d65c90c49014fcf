import type {ReactElement} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, useTheme, type ColorName} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it when text beside the bar states the same value. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme().theme;
  const percent = Math.ceil(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  fill: {height: '100%', borderRadius: radius.pill},
}));
