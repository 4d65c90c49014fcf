import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  ButtonRow,
  Card,
  IconAvatar,
  Text,
  type IconName,
} from '../../../components';
import {spacing, type Tone} from '../../../theme';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons that answer the notice. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card>
      <View accessible style={styles.row}>
        <IconAvatar icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {!!children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
