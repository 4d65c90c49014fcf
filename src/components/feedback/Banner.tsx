import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import {
  radius,
  sizes,
  spacing,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../../theme';
import type {Action} from '../basics/Button';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {TextLink} from '../basics/TextLink';
import {useIsLargeText} from '../basics/useIsLargeText';
import {useAnnouncement} from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const {colors} = useTheme().theme;
  const {foreground, background} = TONE_COLORS[tone];
  const isStacked = useIsLargeText();
  // Android reads the live region below; iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' ? message : undefined);
  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stacked,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={22} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.body}>
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text color={foreground}>{message}</Text>
      </View>
      {action && (
        <TextLink
          {...action}
          color={foreground}
          style={isStacked ? styles.stackedAction : styles.action}
        />
      )}
    </View>
  );
}

export function OfflineBanner({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={message ?? t('states.offlineCached')}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  body: {flex: 1, paddingVertical: spacing.md},
  action: {maxWidth: '40%', justifyContent: 'flex-end'},
  stacked: {flexWrap: 'wrap', rowGap: 0},
  stackedAction: {
    width: '100%',
    justifyContent: 'flex-end',
    marginBottom: spacing.xs,
  },
});
