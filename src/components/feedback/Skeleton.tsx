import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import {makeStyles, radius, sizes, spacing} from '../../theme';
import {Card} from '../basics/Card';
import {RowGroup} from '../rows/RowGroup';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = 6,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}

/** Pulses its placeholders and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

export function CardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="55%" height={36} />
      <SkeletonBlock height={1} />
      <SkeletonBlock width="85%" height={32} />
    </Card>
  );
}

export function RowsSkeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            width={sizes.avatar}
            height={sizes.avatar}
            borderRadius={radius.pill}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="45%" height={10} />
          </View>
          <SkeletonBlock width={56} height={14} />
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({colors}) => ({
  block: {backgroundColor: colors.divider},
  group: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm},
}));
