import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {useIsLargeText} from './useIsLargeText';

interface ButtonRowProps {
  children: ReactNode;
  /** Sizes each button to its label, and stacks them rather than wrap a label. */
  isContentSized?: boolean;
}

/** Gives buttons equal widths by default, and stacks them when text is large. */
export function ButtonRow({
  children,
  isContentSized,
}: ButtonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = isContentSized ? styles.wrappingRow : styles.row;
  const cellStyle = isContentSized ? styles.contentSizedCell : styles.cell;
  return (
    <View style={[styles.container, !isLargeText && rowStyle]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!isLargeText && cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  row: {flexDirection: 'row'},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flex: 1, justifyContent: 'center'},
  contentSizedCell: {maxWidth: '100%', flexGrow: 1},
});
