import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon, Text} from '../../components';
import {makeStyles, spacing} from '../../theme';

const WINDOW_HEIGHT_FRACTION = 0.29;
/** A larger tagline would push the form off the screen. */
const MAX_TAGLINE_SCALE = 1.25;

export function SignInHero(): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.hero, {minHeight}]}>
      <View style={styles.logo}>
        <Icon name="currency-inr" size={36} color="primary" />
      </View>
      <Text
        role="heading"
        variant="balance"
        color="onPrimary"
        allowFontScaling={false}>
        {t('common:appName')}
      </Text>
      <Text
        variant="input"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_TAGLINE_SCALE}>
        {t('tagline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hero: {
    justifyContent: 'flex-end',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    backgroundColor: colors.primary,
  },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: spacing.lg,
    backgroundColor: colors.onPrimary,
  },
}));
