import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetMemberQuery, useMemberTimelineInfiniteQuery} from '../../api';
import {EmptyState, QueryState, Screen} from '../../components';
import {TimelineList} from '../../components/timeline';
import {useLoadState, usePagedLoadState, useScreenTitle} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {MemberOverview} from './detail/MemberOverview';
import {getMemberName} from './memberText';

/** Also shows an admin, without the balance and timeline. */
export function EmployeeDetailScreen({
  route,
}: ScreenProps<'EmployeeDetail'>): ReactElement {
  const {memberId} = route.params;
  const {t} = useTranslation('members');
  const query = useLoadState(useGetMemberQuery({memberId}));
  const member = query.data;
  const timeline = usePagedLoadState(
    useMemberTimelineInfiniteQuery({memberId}),
  );
  useScreenTitle(member && getMemberName(member));

  if (member?.role !== 'employee') {
    return (
      <Screen onRefresh={query.refetch}>
        <QueryState query={query}>
          {admin => <MemberOverview member={admin} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <TimelineList
      query={{
        ...timeline,
        errorMessage: timeline.errorMessage ?? query.errorMessage,
      }}
      header={<MemberOverview member={member} />}
      empty={
        <EmptyState
          icon="cash-multiple"
          title={t('detail.emptyTitle')}
          message={t('detail.emptyMessage')}
        />
      }
    />
  );
}
