import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import {TextLink, type Action} from '..';

/** A link below a `ListRow`, aligned with the row's title. */
export function RowAction(action: Action): ReactElement {
  return (
    <View style={styles.container}>
      <TextLink {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    marginTop: -spacing.md,
    paddingLeft: spacing.lg + sizes.avatar + spacing.md,
    paddingRight: spacing.lg,
  },
});
