import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, type InferType} from 'yup';

import {
  toApiError,
  useCreateMemberMutation,
  useUpdateMemberMutation,
  type MemberCreate,
  type MemberResponse,
  type Role,
} from '../../api';
import {useConfirm} from '../../components';
import {useFormSubmit, useRecordId, type FormSubmit} from '../../hooks';
import {
  createEmailRule,
  createNameRule,
  createOptionalPhoneRule,
  createOptionalThresholdRule,
  formatAmountInput,
} from '../../utils';

const SCHEMA = object({
  name: createNameRule(),
  email: createEmailRule(),
  phone: createOptionalPhoneRule(),
  threshold: createOptionalThresholdRule(),
});

type MemberValues = InferType<typeof SCHEMA>;

function convertToFields({
  name,
  email,
  phone,
  threshold,
}: MemberValues): Omit<MemberCreate, 'id' | 'role'> {
  return {name, email, phone: phone || null, threshold: threshold || null};
}

/** Adds a member with `role`, or edits `member` if one is given. */
export function useMemberForm(
  role: Role,
  member?: MemberResponse,
): FormSubmit & {control: Control<MemberValues>} {
  const {t} = useTranslation('members');
  const confirm = useConfirm();
  const id = useRecordId();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    resolver: yupResolver(SCHEMA),
    defaultValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      phone: member?.phone ?? '',
      threshold: member?.threshold ? formatAmountInput(member.threshold) : '',
    },
  });

  async function saveNewMember(values: MemberValues): Promise<string> {
    const fields = convertToFields(values);
    try {
      await createMember({memberCreate: {id, role, ...fields}}).unwrap();
    } catch (error) {
      if (toApiError(error).code !== 'id_conflict') {
        throw error;
      }
      // An unanswered attempt stored this member, and the form has changed since.
      await updateMember({memberId: id, memberUpdate: fields}).unwrap();
    }
    return t('form.added', {name: values.name});
  }

  async function saveChanges(
    stored: MemberResponse,
    values: MemberValues,
  ): Promise<string | null> {
    const revokesAccess = stored.has_joined && values.email !== stored.email;
    const isConfirmed =
      !revokesAccess ||
      (await confirm({
        title: t('form.emailChangeTitle'),
        message: t(`form.emailChangeMessage.${role}`, {email: stored.email}),
        confirmLabel: t('form.emailChangeConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return null;
    }
    await updateMember({
      memberId: stored.id,
      memberUpdate: convertToFields(values),
    }).unwrap();
    return t('form.saved');
  }

  const submission = useFormSubmit({
    form,
    errorFields: {
      name: 'name',
      email: 'email',
      email_taken: 'email',
      own_email_change: 'email',
      phone: 'phone',
      threshold: 'threshold',
    },
    save: values =>
      member ? saveChanges(member, values) : saveNewMember(values),
  });
  return {...submission, control: form.control};
}
