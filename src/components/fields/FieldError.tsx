import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useAnnouncement} from '../feedback/useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({
  message,
  style,
}: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.error, style]}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text role="alert" variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** The error of a field that is a row of a `RowGroup`. */
export function RowFieldError({
  message,
}: Pick<FieldErrorProps, 'message'>): ReactElement {
  return <FieldError message={message} style={styles.row} />;
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  message: {flexShrink: 1},
  row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
