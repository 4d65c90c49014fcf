import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {showFormError} from '../../api';
import {Button, Card, FieldError, TextField} from '../../components';
import {createEmailRule} from '../../utils';
import {StepHeading} from './StepHeading';
import {useSendCode} from './useSendCode';

const schema = object({email: createEmailRule()});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const sendCode = useSendCode();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {email: initialEmail},
  });
  const {errors, isSubmitting} = formState;

  const submit = handleSubmit(async ({email}) => {
    try {
      await sendCode(email);
      onCodeSent(email);
    } catch (error) {
      showFormError(error, setError, {email: 'email'});
    }
  });

  return (
    <Card>
      <StepHeading title={t('email.title')} message={t('email.message')} />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('common:fields.email')}
        placeholder={t('email.placeholder')}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      <FieldError message={errors.root?.message} />
      <Button
        label={t('email.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
