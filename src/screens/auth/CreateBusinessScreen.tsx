import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showFormError, useCreateOrganizationMutation} from '../../api';
import {
  Card,
  FormScreen,
  Text,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useRecordId, useSession, useSwitchBusiness} from '../../hooks';
import {createTextRule, MAX_NAME_LENGTH} from '../../utils';
import {AccountRows} from '../settings/AccountRows';
import {
  BusinessNameField,
  businessSchema,
  ThresholdField,
} from '../settings/businessFields';
import {DeletionBanner} from '../settings/DeletionBanner';
import {CheckAccessButton} from './CheckAccessButton';
import {StepHeading} from './StepHeading';

const DEFAULT_THRESHOLD = '500';

const schema = businessSchema.shape({
  adminName: createTextRule({max: MAX_NAME_LENGTH}),
});

export function CreateBusinessScreen(): ReactElement {
  const {t} = useTranslation('auth');
  const {account, membership} = useSession();
  const id = useRecordId();
  const [createOrganization] = useCreateOrganizationMutation();
  const switchBusiness = useSwitchBusiness();
  const showToast = useToast();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: '',
      adminName: membership?.name ?? '',
      threshold: DEFAULT_THRESHOLD,
    },
  });
  useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(async ({name, adminName, threshold}) => {
    try {
      await createOrganization({
        organizationCreate: {
          id,
          name,
          admin_name: adminName || null,
          default_threshold: threshold,
        },
      }).unwrap();
      await switchBusiness(id);
      showToast(t('create.created'), 'success');
    } catch (error) {
      showFormError(error, setError, {
        name: 'name',
        admin_name: 'adminName',
        default_threshold: 'threshold',
      });
    }
  });

  return (
    <FormScreen
      submit={{label: t('create.submit'), onPress: submit}}
      errorMessage={formState.errors.root?.message}>
      {!membership && <DeletionBanner />}
      <Card>
        <StepHeading
          title={t('create.title')}
          message={t(membership ? 'create.message' : 'create.firstMessage')}
        />
        <BusinessNameField control={control} name="name" />
        <TextField
          control={control}
          name="adminName"
          kind="name"
          label={t('create.adminName')}
        />
        <ThresholdField control={control} name="threshold" />
      </Card>
      {!membership && (
        <>
          <Card title={t('invite.title')}>
            <Text color="textSecondary">
              {t('invite.message', {email: account?.email})}
            </Text>
            <CheckAccessButton unchangedMessage={t('invite.notFound')} />
          </Card>
          <AccountRows />
        </>
      )}
    </FormScreen>
  );
}
