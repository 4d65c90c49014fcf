import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '../../theme';
import {IconAvatar} from '../basics/Avatar';
import {Button, type Action} from '../basics/Button';
import {Card} from '../basics/Card';
import type {IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useIsShortWindow} from '../basics/useIsShortWindow';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <IconAvatar icon={icon} tone={tone} size={isCompact ? 56 : 96} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

interface ErrorStateProps {
  message?: string;
  isOffline?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({
  message,
  isOffline,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const action: Action = {
    label: t('actions.retry'),
    icon: 'refresh',
    onPress: onRetry,
  };
  return isOffline ? (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl * 2,
  },
  compactCard: {gap: spacing.sm, paddingVertical: spacing.lg},
  text: {alignSelf: 'stretch', gap: spacing.xs},
  action: {alignSelf: 'stretch', marginTop: spacing.sm},
});
