import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ExpenseStatus} from '../../api/generated';
import {radius, spacing, TONE_COLORS, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const STATUS_STYLES: Record<ExpenseStatus, Omit<BadgeProps, 'label'>> = {
  draft_local: {tone: 'neutral', icon: 'cloud-upload-outline'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  approved: {tone: 'success', icon: 'check'},
  rejected: {tone: 'danger', icon: 'close'},
  withdrawn: {tone: 'neutral', icon: 'undo-variant'},
};

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {colors} = useTheme().theme;
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({status}: {status: ExpenseStatus}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1},
});
