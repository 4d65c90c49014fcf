import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMembersInfiniteQuery} from '../../api';
import {Banner, Button, PagedList, RowsSkeleton} from '../../components';
import {useMembership, usePagedLoadState, usePlanGuard} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {MemberRow} from './MemberRow';

export function AdminsScreen({
  navigation,
}: ScreenProps<'Admins'>): ReactElement {
  const {t} = useTranslation('members');
  const requirePlan = usePlanGuard();
  const {organization} = useMembership();
  const admins = usePagedLoadState(useMembersInfiniteQuery({role: 'admin'}));
  return (
    <PagedList
      query={admins}
      getKey={member => member.id}
      renderItem={member => <MemberRow member={member} />}
      header={<Banner tone="primary" message={t('admins.explanation')} />}
      skeleton={<RowsSkeleton rowCount={2} />}
      // The list always contains the viewer.
      empty={null}
      footer={
        !organization.is_closing && (
          <Button
            icon="plus"
            label={t('form.add.admin')}
            onPress={requirePlan(() =>
              navigation.navigate('MemberForm', {role: 'admin'}),
            )}
          />
        )
      }
    />
  );
}
