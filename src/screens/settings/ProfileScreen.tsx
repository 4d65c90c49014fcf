import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {useUpdateMembershipMutation} from '../../api';
import {
  Card,
  DetailRow,
  FormScreen,
  RowGroup,
  TextField,
} from '../../components';
import {useFormSubmit, useMembership, useSession} from '../../hooks';
import {createNameRule} from '../../utils';

const schema = object({name: createNameRule()});

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {account} = useSession();
  const {name, role, organization} = useMembership();
  const [updateMembership] = useUpdateMembershipMutation();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {name},
  });
  const {submit, errorMessage} = useFormSubmit({
    form,
    errorFields: {name: 'name'},
    async save(membershipUpdate) {
      await updateMembership({membershipUpdate}).unwrap();
      return t('profile.saved');
    },
  });

  return (
    <FormScreen
      submit={{label: t('common:actions.save'), onPress: submit}}
      errorMessage={errorMessage}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
        />
      </Card>
      <RowGroup>
        <DetailRow
          label={t('common:fields.email')}
          value={account?.email}
          description={t(`profile.emailHint.${role}`)}
        />
        <DetailRow label={t('sections.business')} value={organization.name} />
        <DetailRow label={t('profile.role')} value={t(`common:role.${role}`)} />
      </RowGroup>
    </FormScreen>
  );
}
