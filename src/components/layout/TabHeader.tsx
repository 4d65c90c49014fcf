import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  COUNT_FONT_FAMILY,
  makeStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import {formatBadgeCount} from '../../utils';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface NotificationBellProps {
  unreadCount: number;
  onOpenNotifications: () => void;
}

interface TabHeaderProps extends NotificationBellProps {
  title: string;
  /** Makes the title a button with a chevron. */
  onSwitchBusiness?: () => void;
}

function NotificationBell({
  unreadCount,
  onOpenNotifications,
}: NotificationBellProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasUnread = unreadCount > 0;
  return (
    <Touchable
      aria-label={
        hasUnread
          ? t('header.unreadNotifications', {unreadCount})
          : t('header.notifications')
      }
      onPress={() => onOpenNotifications()}
      style={styles.bell}>
      <Icon name="bell-outline" />
      {hasUnread && (
        <View style={styles.count}>
          <Text
            variant="badge"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.countText}>
            {formatBadgeCount(unreadCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabHeader({
  title,
  onSwitchBusiness,
  ...bellProps
}: TabHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {mode} = useTheme().theme;
  const {top} = useSafeAreaInsets();
  const heading = (
    <Text
      role="heading"
      variant="header"
      color="link"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={styles.title}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={styles.bar}>
        {onSwitchBusiness ? (
          <Touchable
            aria-label={t('header.switchBusiness', {name: title})}
            onPress={() => onSwitchBusiness()}
            style={styles.switcher}>
            {heading}
            <Icon name="chevron-down" size={22} color="link" />
          </Touchable>
        ) : (
          heading
        )}
        <NotificationBell {...bellProps} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flexShrink: 1},
  switcher: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  bell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: {fontFamily: COUNT_FONT_FAMILY},
  count: {
    position: 'absolute',
    top: 6,
    right: 4,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
}));
