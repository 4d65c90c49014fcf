import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {useIsLargeText} from './useIsLargeText';

/** Gives buttons equal widths, and stacks them when text is large. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!isLargeText && styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  row: {flexDirection: 'row'},
  cell: {flex: 1, justifyContent: 'center'},
});
