import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MemberDetailResponse} from '../../../api';
import {Avatar, Banner, ListRow, RowGroup, TextLink} from '../../../components';
import {useMembership} from '../../../hooks';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils';
import {MemberBadge} from '../MemberBadge';
import {useToggleAccess} from './useToggleAccess';

interface ContactCardProps {
  member: MemberDetailResponse;
  isReadOnly: boolean;
}

/** Who the member is, with Edit and Deactivate. */
export function ContactCard({
  member,
  isReadOnly,
}: ContactCardProps): ReactElement {
  const {t} = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const membership = useMembership();
  const toggleAccess = useToggleAccess(member);
  const isLastAdmin = membership.id === member.id && membership.is_last_admin;
  return (
    <>
      <RowGroup>
        <ListRow
          title={member.name}
          subtitle={joinDetails(member.email, member.phone)}
          leading={
            <Avatar
              name={member.name}
              tone={member.active ? 'primary' : 'neutral'}
            />
          }
          trailing={
            member.role === 'admin' &&
            !member.active && <MemberBadge member={member} />
          }
        />
        {!isReadOnly && (
          <View style={styles.actions}>
            <TextLink
              icon="pencil-outline"
              label={t('common:actions.edit')}
              onPress={() =>
                navigation.navigate('MemberForm', {memberId: member.id})
              }
              style={styles.action}
            />
            <TextLink
              icon={
                member.active ? 'account-off-outline' : 'account-check-outline'
              }
              color={member.active ? 'danger' : 'link'}
              label={t(
                member.active ? 'access.deactivate' : 'access.reactivate',
              )}
              disabled={isLastAdmin}
              onPress={toggleAccess}
              style={styles.action}
            />
          </View>
        )}
      </RowGroup>
      {isLastAdmin && !isReadOnly && (
        <Banner tone="primary" message={t('access.lastAdmin')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
  },
  action: {minWidth: '50%', flexGrow: 1},
});
