import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUpdateOrganizationMutation} from '../../api';
import {Card, FormScreen} from '../../components';
import {useFormSubmit, useMembership} from '../../hooks';
import {formatAmountInput} from '../../utils';
import {
  BusinessNameField,
  businessSchema,
  ThresholdField,
} from './businessFields';

export function BusinessSettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {organization} = useMembership();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({
    resolver: yupResolver(businessSchema),
    defaultValues: {
      name: organization.name,
      threshold: formatAmountInput(organization.default_threshold),
    },
  });
  const {dirtyFields} = form.formState;
  const {submit, errorMessage} = useFormSubmit({
    form,
    errorFields: {name: 'name', default_threshold: 'threshold'},
    async save({name, threshold}) {
      // An untouched field is left out, so that another admin's change survives.
      await updateOrganization({
        organizationUpdate: {
          name: dirtyFields.name ? name : undefined,
          default_threshold: dirtyFields.threshold ? threshold : undefined,
        },
      }).unwrap();
      return t('business.saved');
    },
  });

  return (
    <FormScreen
      submit={{label: t('common:actions.save'), onPress: submit}}
      errorMessage={errorMessage}>
      <Card>
        <BusinessNameField control={form.control} name="name" />
        <ThresholdField control={form.control} name="threshold" />
      </Card>
    </FormScreen>
  );
}
