import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showFormError, useCreateDeletionRequestMutation} from '../../api';
import {
  Banner,
  Card,
  FormScreen,
  Text,
  TextField,
  useConfirm,
  useToast,
} from '../../components';
import {useRecordId, useSession} from '../../hooks';
import {DeletionEffects} from './DeletionEffects';
import type {DeletionScope} from './deletionRequest';
import {ExportFirstCard} from './ExportFirstCard';
import {useDeletionWarnings} from './useDeletionWarnings';

export function DeletionForm({scope}: {scope: DeletionScope}): ReactElement {
  const {t} = useTranslation(['deletion', 'errors', 'settings']);
  const business = useSession().membership?.organization.name;
  const id = useRecordId();
  const [createRequest] = useCreateDeletionRequestMutation();
  const warnings = useDeletionWarnings(scope);
  const confirm = useConfirm();
  const showToast = useToast();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {businessName: ''},
  });
  const closesBusiness = scope === 'business';

  /** Typing the name confirms a closing. The server compares it. */
  async function confirmRequest(businessName: string): Promise<boolean> {
    if (!closesBusiness) {
      return confirm({
        title: t('confirmTitle'),
        message: t(`${scope}.summary`, {business}),
        confirmLabel: t('confirmAction'),
        isDestructive: true,
      });
    }
    if (businessName === '') {
      const message = t('errors:fields.business_name_mismatch');
      setError('businessName', {message}, {shouldFocus: true});
    }
    return businessName !== '';
  }

  const submit = handleSubmit(async values => {
    const businessName = values.businessName.trim();
    if (!(await confirmRequest(businessName))) {
      return;
    }
    try {
      await createRequest({
        deletionRequestCreate: {
          id,
          business_name: closesBusiness ? businessName : undefined,
        },
      }).unwrap();
      showToast(t('requested'), 'success');
    } catch (error) {
      showFormError(error, setError, {business_name: 'businessName'});
    }
  });

  return (
    <FormScreen
      submit={{
        label: t(closesBusiness ? 'business.submit' : 'submit'),
        variant: 'danger',
        onPress: submit,
      }}
      errorMessage={formState.errors.root?.message}>
      <Card title={t(`${scope}.title`)}>
        <Text color="textSecondary">{t(`${scope}.summary`, {business})}</Text>
      </Card>
      {warnings.map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {closesBusiness && <ExportFirstCard />}
      <DeletionEffects scope={scope} />
      {closesBusiness && (
        <Card>
          <Text color="textSecondary">
            {t('business.typeName', {business})}
          </Text>
          <TextField
            control={control}
            name="businessName"
            kind="name"
            autoComplete="off"
            label={t('settings:business.name')}
          />
        </Card>
      )}
    </FormScreen>
  );
}
