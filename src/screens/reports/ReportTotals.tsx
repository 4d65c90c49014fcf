import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReportResponse} from '../../api';
import {isCountedAsSpent} from '../../components/timeline';
import type {RootStackParamList} from '../../navigation/types';
import {CategoryCard} from './CategoryCard';
import {GroupCard} from './GroupCard';
import {getReportBreakdown} from './reportBreakdown';
import type {ReportFilters} from './reportFilters';

interface ReportTotalsProps {
  report: ReportResponse;
  filters: ReportFilters;
}

export function ReportTotals({
  report,
  filters,
}: ReportTotalsProps): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const {navigate} = useNavigation();
  const breakdown = useMemo(() => getReportBreakdown(report), [report]);

  function openExpenses(
    title: string,
    selection: Partial<RootStackParamList['ReportExpenses']>,
  ): void {
    navigate('ReportExpenses', {
      title,
      ...filters.range,
      memberId: filters.member?.id,
      siteId: filters.site?.id,
      // The listed expenses must add up to the figure that was pressed.
      statuses: filters.statuses.filter(
        status => isCountedAsSpent(status) === breakdown.isSpent,
      ),
      ...selection,
    });
  }

  return (
    <>
      <CategoryCard
        breakdown={breakdown}
        statusTotals={report.by_status}
        onPressCategory={category =>
          openExpenses(t(`common:category.${category}`), {category})
        }
        onPressStatus={status =>
          openExpenses(t(`common:status.${status}`), {statuses: [status]})
        }
      />
      <GroupCard
        title={t('totals.byEmployee')}
        groups={breakdown.members}
        onPressGroup={({id, name}) => openExpenses(name, {memberId: id})}
      />
      {breakdown.sites.length > 0 && (
        <GroupCard
          title={t('totals.bySite')}
          groups={breakdown.sites}
          onPressGroup={({id, name}) => openExpenses(name, {siteId: id})}
          remainder={{
            label: t('totals.noSite'),
            amount: breakdown.totalWithoutSite,
          }}
        />
      )}
    </>
  );
}
