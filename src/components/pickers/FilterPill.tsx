import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, sizes, spacing} from '../../theme';
import type {Action} from '../basics/Button';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface FilterPillProps extends Action {
  /** What the pill filters by. Screen readers announce it before `label`, the current value. */
  name: string;
}

export function FilterPill({
  name,
  label,
  icon,
  onPress,
}: FilterPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}, ${label}`}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={18} color="link" />}
        <Text
          variant="small"
          color="link"
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        <Icon name="menu-down" size={18} color="link" />
      </View>
    </Touchable>
  );
}

export function FilterBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -6,
  },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  label: {flexShrink: 1},
}));
