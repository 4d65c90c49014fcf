import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Card, FilterPill, TextLink} from '../../components';
import {usePreferences} from '../../hooks';
import {LANGUAGE_NAMES} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';
import {makeStyles, spacing} from '../../theme';
import {LanguageSheet} from '../settings/LanguageSheet';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {SignInHero} from './SignInHero';
import {StepHeading} from './StepHeading';
import {useSignInStep} from './useSignInStep';

/** Keeps the error and the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation(['auth', 'settings', 'navigation']);
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {language, serverUrl} = usePreferences();
  const {email, isCodeSent, showEmailStep, showCodeStep} = useSignInStep();
  const [isLanguageVisible, setIsLanguageVisible] = useState(false);
  const openServerAddress = (): void => navigation.navigate('ServerAddress');
  const hasServer = serverUrl !== '';

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBar, {height: top}]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: bottom}]}>
        <SignInHero />
        <View style={styles.step}>
          {!hasServer && (
            <Card>
              <StepHeading
                title={t('server.missingTitle')}
                message={t('server.missingMessage')}
              />
              <Button label={t('server.enter')} onPress={openServerAddress} />
            </Card>
          )}
          {hasServer && !isCodeSent && (
            <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
          )}
          {isCodeSent && (
            <CodeStep email={email} onChangeEmail={showEmailStep} />
          )}
        </View>
        <View style={styles.options}>
          <FilterPill
            icon="translate"
            name={t('settings:language')}
            label={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageVisible(true)}
          />
          {hasServer && !isCodeSent && (
            <TextLink
              color="textSecondary"
              label={t('navigation:titles.ServerAddress')}
              onPress={openServerAddress}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      <LanguageSheet
        isVisible={isLanguageVisible}
        onClose={() => setIsLanguageVisible(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.primary},
  content: {flexGrow: 1},
  step: {flexGrow: 1, padding: spacing.md},
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
