import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import {Text, TextLink, type Action} from '..';

interface RowFooterProps {
  errorMessage?: string;
  action?: Action;
}

/** Continues a `ListRow` below it, aligned with the row's title. */
export function RowFooter({
  errorMessage,
  action,
}: RowFooterProps): ReactElement {
  return (
    <View style={[styles.container, !action && styles.withoutAction]}>
      {errorMessage !== undefined && (
        <Text variant="caption" color="danger" style={styles.message}>
          {errorMessage}
        </Text>
      )}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-start',
    marginTop: -spacing.md,
    paddingLeft: spacing.lg + sizes.avatar + spacing.md,
    paddingRight: spacing.lg,
  },
  withoutAction: {paddingBottom: spacing.md},
  message: {marginTop: spacing.xs},
});
