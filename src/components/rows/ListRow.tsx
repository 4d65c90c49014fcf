import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, type ColorName} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {useIsLargeText} from '../basics/useIsLargeText';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A `Badge` under the subtitle, for a label too long for `trailing`. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Stacked at the right edge: usually an `Amount` above a `Badge`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  badge,
  leading,
  trailing,
  hasChevron,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={isLargeText ? 4 : 2}>
            {subtitle}
          </Text>
        )}
        {!!badge && <View style={styles.below}>{badge}</View>}
        {isLargeText && !!trailing && (
          <View style={styles.below}>{trailing}</View>
        )}
      </View>
      {!isLargeText && !!trailing && (
        <View style={styles.trailing}>{trailing}</View>
      )}
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {flex: 1},
  trailing: {maxWidth: '50%', alignItems: 'flex-end', gap: 2},
  below: {alignItems: 'flex-start', gap: 2, marginTop: spacing.xs},
});
