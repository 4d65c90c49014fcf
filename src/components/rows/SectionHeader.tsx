import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import type {Action} from '../basics/Button';
import {Text} from '../basics/Text';
import {TextLink} from '../basics/TextLink';

interface SectionHeaderProps {
  title: string;
  action?: Action & {accessibilityLabel?: string};
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes the touch target's height out of the 12 pt gaps around it.
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
});
