import {type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useGetMemberQuery,
  type MemberDetailResponse,
  type Role,
} from '../../api';
import {
  Banner,
  Card,
  CardSkeleton,
  FormScreen,
  ScreenPlaceholder,
  TextField,
} from '../../components';
import {useLoadState, useMembership, useScreenTitle} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, parseAmountInput} from '../../utils';
import {DeleteMemberButton} from './DeleteMemberButton';
import {useMemberForm} from './useMemberForm';

interface MemberFormProps {
  role: Role;
  member?: MemberDetailResponse;
}

function MemberForm({role, member}: MemberFormProps): ReactElement {
  const {t} = useTranslation(['members', 'common']);
  const {id: ownId, organization} = useMembership();
  const {control, submit, errorMessage, allowLeaving} = useMemberForm(
    role,
    member,
  );
  const threshold = parseAmountInput(
    useWatch({control, name: 'threshold'}),
  ).paise;
  const isSelf = member?.id === ownId;

  // Autofill is off, because it would offer the admin's own details.
  return (
    <FormScreen
      submit={{
        label: member ? t('common:actions.save') : t('form.saveAndInvite'),
        onPress: submit,
      }}
      errorMessage={errorMessage}>
      {role === 'admin' && !member && (
        <Banner tone="primary" message={t('form.adminPowers')} />
      )}
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('common:fields.name')}
          autoComplete="off"
          autoFocus={!member}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('common:fields.email')}
          hint={t(isSelf ? 'form.ownEmailHint' : 'form.emailHint')}
          autoComplete="off"
          readOnly={isSelf}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('form.phone')}
          autoComplete="off"
        />
      </Card>
      {role === 'employee' && (
        <Card>
          <TextField
            control={control}
            name="threshold"
            kind="amount"
            label={t('form.threshold')}

            hint={
              threshold === undefined
                ? t('form.thresholdDefault', {
                    amount: formatMoney(organization.default_threshold),
                  })
                : t('form.thresholdOwn', {amount: formatMoney(threshold)})
            }
          />
        </Card>
      )}
      {member && !member.has_records && !isSelf && (
        <DeleteMemberButton member={member} onDeleted={allowLeaving} />
      )}
    </FormScreen>
  );
}

function AddMember({role}: {role: Role}): ReactElement {
  const {t} = useTranslation('members');
  useScreenTitle(t(`form.add.${role}`));
  return <MemberForm role={role} />;
}

function EditMember({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation('members');
  const query = useLoadState(useGetMemberQuery({memberId}));
  useScreenTitle(t(`form.edit.${query.data?.role ?? 'employee'}`));
  return query.data ? (
    <MemberForm role={query.data.role} member={query.data} />
  ) : (
    <ScreenPlaceholder query={query} skeleton={<CardSkeleton />} />
  );
}

export function MemberFormScreen({
  route: {params},
}: ScreenProps<'MemberForm'>): ReactElement {
  return 'memberId' in params ? (
    <EditMember memberId={params.memberId} />
  ) : (
    <AddMember role={params.role} />
  );
}
