import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api';
import {Button, Card, FieldError, Text, TextLink} from '../../components';
import {useBackKey} from '../../hooks';
import {spacing} from '../../theme';
import {CodeInput} from './CodeInput';
import {StepHeading} from './StepHeading';
import {useCodeEntry} from './useCodeEntry';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({email, onChangeEmail}: CodeStepProps): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const entry = useCodeEntry(email);
  const hasError = entry.error !== undefined;

  useBackKey(onChangeEmail);

  return (
    <Card>
      <StepHeading
        title={t('code.title')}
        message={t('code.message', {email})}
      />
      <CodeInput
        code={entry.code}
        isInvalid={hasError && !entry.retry}
        onChangeText={entry.changeCode}
      />
      {hasError && <FieldError message={getErrorMessage(entry.error)} />}
      {(entry.isVerifying || entry.retry) && (
        <Button
          variant="tonal"
          label={t(entry.retry ? 'common:actions.retry' : 'code.verifying')}
          isLoading={entry.isVerifying}
          onPress={() => entry.retry?.()}
        />
      )}
      <View style={styles.links}>
        <TextLink label={t('code.changeEmail')} onPress={onChangeEmail} />
        {entry.resendDelaySeconds > 0 ? (
          <Text color="textSecondary">
            {t('code.resendIn', {
              seconds: String(entry.resendDelaySeconds).padStart(2, '0'),
            })}
          </Text>
        ) : (
          <TextLink label={t('code.resend')} onPress={entry.resend} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
