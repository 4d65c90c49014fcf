import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MemberResponse} from '../../api';
import {Amount, Avatar, ListRow} from '../../components';
import {useMembership} from '../../hooks';
import {MemberBadge} from './MemberBadge';
import {describeEmployee, getMemberName} from './memberText';

export const MemberRow = memo(function MemberRowContent({
  member,
}: {
  member: MemberResponse;
}): ReactElement {
  const {t} = useTranslation('members');
  const navigation = useNavigation();
  const isSelf = useMembership().id === member.id;
  const isEmployee = member.role === 'employee';
  const name = getMemberName(member);
  const adminSubtitle = isSelf ? t('status.you') : (member.email ?? undefined);
  return (
    <ListRow
      title={name}
      subtitle={isEmployee ? describeEmployee(member) : adminSubtitle}
      leading={
        <Avatar name={name} tone={member.active ? 'primary' : 'neutral'} />
      }
      trailing={
        <>
          {isEmployee && <Amount value={member.balance} />}
          <MemberBadge member={member} />
        </>
      }
      hasChevron={!isEmployee}
      onPress={() =>
        navigation.navigate('EmployeeDetail', {memberId: member.id})
      }
    />
  );
});
