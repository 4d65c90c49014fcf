import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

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
          style={[styles.label, icon && styles.labelAfterIcon]}>
          {label}
        </Text>
        <Icon name="menu-down" size={18} color="link" />
      </View>
    </Touchable>
  );
}

/** One row that scrolls to the screen's edges, so that filters leave room for their result. */
export function FilterBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      // The pills' sheets are descendants, and the default would consume a tap after a search.
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.pills}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {flexGrow: 0, marginVertical: -6, marginHorizontal: -spacing.md},
  pills: {columnGap: 6, paddingHorizontal: spacing.md},
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  label: {flexShrink: 1},
  labelAfterIcon: {marginLeft: spacing.xs},
}));
