import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetEmployeeDashboardQuery} from '../../api';
import {
  Banner,
  CardSkeleton,
  EmptyState,
  SkeletonGroup,
  useIsShortWindow,
} from '../../components';
import {TimelineList} from '../../components/timeline';
import {useDrafts, useLoadState, useOwnTimeline} from '../../hooks';
import {CashActions} from './CashActions';
import {CashSummaryCard} from './CashSummaryCard';
import {SyncProblemBanner} from './SyncProblemBanner';
import {useReopenInterruptedForm} from './useReopenInterruptedForm';

export function EmployeeHomeScreen(): ReactElement {
  const {t} = useTranslation('expense');
  const {navigate} = useNavigation();
  const dashboardQuery = useLoadState(useGetEmployeeDashboardQuery());
  const timelineQuery = useOwnTimeline();
  const drafts = useDrafts();
  const isShortWindow = useIsShortWindow();
  useReopenInterruptedForm();
  const dashboard = dashboardQuery.data;
  const errorMessage =
    timelineQuery.errorMessage ??
    (timelineQuery.data && dashboardQuery.errorMessage);
  const isDashboardLoading =
    !dashboard && !dashboardQuery.errorMessage && !dashboardQuery.isOffline;
  const hasOnlyCashEntries =
    drafts.length === 0 &&
    !timelineQuery.hasNextPage &&
    !!timelineQuery.data?.length &&
    timelineQuery.data.every(({type}) => type === 'cash');
  const noExpenses = {
    icon: 'receipt-text-outline',
    title: t('home.emptyTitle'),
    message: t('home.emptyMessage'),
  } as const;
  const noExpensesBanner = <Banner tone="primary" {...noExpenses} />;

  return (
    <TimelineList
      query={{...timelineQuery, errorMessage}}
      drafts={drafts}
      sites={dashboard?.sites}
      header={
        <>
          {isDashboardLoading && (
            <SkeletonGroup>
              <CardSkeleton />
            </SkeletonGroup>
          )}
          {dashboard && <CashSummaryCard dashboard={dashboard} />}
          <SyncProblemBanner drafts={drafts} />
          {dashboard && <CashActions dashboard={dashboard} />}
          {hasOnlyCashEntries && noExpensesBanner}
        </>
      }
      empty={isShortWindow ? noExpensesBanner : <EmptyState {...noExpenses} />}
      fab={{
        icon: 'plus',
        label: t('actions.add'),
        onPress: () => navigate('ExpenseForm', {mode: 'create'}),
      }}
    />
  );
}
