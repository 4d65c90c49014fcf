import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteMemberMutation, type MemberResponse} from '../../api';
import {Button, useConfirm} from '../../components';
import {useRunAction} from '../../hooks';

interface DeleteMemberButtonProps {
  member: MemberResponse;
  onDeleted: () => void;
}

export function DeleteMemberButton({
  member: {id, name, role},
  onDeleted,
}: DeleteMemberButtonProps): ReactElement {
  const {t} = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [deleteMember] = useDeleteMemberMutation();

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', {name}),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (
      await runAction(
        deleteMember({memberId: id}).unwrap(),
        t('form.deleted', {name}),
      )
    ) {
      onDeleted();
      // The member's detail screen lies under this form, and closes with it.
      navigation.dispatch(StackActions.pop(2));
    }
  }

  return (
    <Button
      variant="dangerTonal"
      icon="trash-can-outline"
      label={t(`form.delete.${role}`)}
      onPress={handlePress}
    />
  );
}
