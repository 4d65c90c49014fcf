import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetAdminDashboardQuery} from '../../api';
import {
  CardSkeleton,
  EmployeeSearch,
  EmptyState,
  MIN_SEARCHABLE_COUNT,
  PagedList,
  RowsSkeleton,
  SectionHeader,
  type Action,
} from '../../components';
import {
  useEmployeeSearch,
  useLoadState,
  useMembership,
  usePlanGuard,
} from '../../hooks';
import {BusinessBanner} from './BusinessBanner';
import {BusinessSummary} from './BusinessSummary';
import {MemberRow} from './MemberRow';

export function AdminHomeScreen(): ReactElement {
  const {t} = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const requirePlan = usePlanGuard();
  const {organization} = useMembership();
  const [searchText, setSearchText] = useState('');
  const dashboard = useLoadState(useGetAdminDashboardQuery());
  const employees = useEmployeeSearch(searchText);
  const employeeCount = dashboard.data?.employee_count ?? 0;

  const addAction: Action | undefined = organization.is_closing
    ? undefined
    : {
        label: t('form.add.employee'),
        icon: 'plus',
        onPress: requirePlan(() =>
          navigation.navigate('MemberForm', {role: 'employee'}),
        ),
      };

  return (
    <PagedList
      query={{
        ...employees,
        data: dashboard.data && employees.data,
        errorMessage: employees.errorMessage ?? dashboard.errorMessage,
      }}
      getKey={member => member.id}
      renderItem={member => <MemberRow member={member} />}
      header={
        <>
          <BusinessBanner />
          {/* During a search the results need the space above the keyboard. */}
          {dashboard.data && searchText === '' && (
            <BusinessSummary dashboard={dashboard.data} />
          )}
          {employeeCount > 0 && (
            <SectionHeader
              title={t('home.employees')}
              action={
                addAction && {
                  ...addAction,
                  label: t('common:actions.add'),
                  accessibilityLabel: addAction.label,
                }
              }
            />
          )}
          {(employeeCount >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
            <EmployeeSearch value={searchText} onChange={setSearchText} />
          )}
        </>
      }
      skeleton={
        <>
          {!dashboard.data && <CardSkeleton />}
          <RowsSkeleton />
        </>
      }
      empty={
        searchText === '' ? (
          <EmptyState
            icon="account-plus-outline"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={addAction}
          />
        ) : (
          <EmptyState
            icon="account-search-outline"
            tone="neutral"
            title={t('home.noMatchTitle')}
            message={t('home.noMatchMessage')}
          />
        )
      }
    />
  );
}
