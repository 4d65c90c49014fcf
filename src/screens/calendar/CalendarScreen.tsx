import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetCalendarQuery, type TimelineEntry} from '../../api';
import {
  IconAvatar,
  ListRow,
  PagedList,
  RowGroup,
  RowsSkeleton,
  SectionHeader,
} from '../../components';
import {TimelineRow} from '../../components/timeline';
import {DraftRow} from '../../components/timeline/DraftRow';
import {useLoadState, useMembership, type Draft} from '../../hooks';
import {formatDate, formatDay, getMonthRange, getToday} from '../../utils';
import {MonthCard} from './MonthCard';
import {useDayRecords} from './useDayRecords';
import {useRecordsScroll} from './useRecordsScroll';

export function CalendarScreen(): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const {navigate} = useNavigation();
  const {role} = useMembership();
  const [date, setDate] = useState(getToday);
  const totals = useLoadState(useGetCalendarQuery(getMonthRange(date)));
  const records = useDayRecords(date);
  const {listRef, onGridLayout, scrollToRecords} = useRecordsScroll<
    TimelineEntry | Draft
  >(records.data === undefined);
  const isLoaded = records.isLoaded && totals.data !== undefined;

  const addAction = {
    label: t('common:actions.add'),
    icon: 'plus' as const,
    accessibilityLabel: t('addExpense', {date: formatDate(date)}),
    onPress: () => navigate('ExpenseForm', {mode: 'create', date}),
  };

  return (
    <PagedList
      ref={listRef}
      query={{
        ...records,
        errorMessage: records.errorMessage ?? totals.errorMessage,
        offlineMessage: isLoaded ? undefined : t('offline'),
      }}
      getKey={record => record.id}
      renderItem={record =>
        'type' in record ? (
          <TimelineRow entry={record} showMemberName={role === 'admin'} />
        ) : (
          <DraftRow draft={record} />
        )
      }
      skeleton={<RowsSkeleton rowCount={2} />}
      header={
        <>
          <View onLayout={onGridLayout}>
            <MonthCard
              date={date}
              onMonthChange={setDate}
              onSelect={day => {
                setDate(day);
                scrollToRecords();
              }}
              totals={totals.data?.items}
            />
          </View>
          <SectionHeader
            title={formatDay(date)}
            action={role === 'employee' ? addAction : undefined}
          />
        </>
      }
      empty={
        records.isLoaded && (
          <RowGroup>
            <ListRow
              leading={<IconAvatar icon="calendar-blank-outline" />}
              title={t('empty.title')}
              subtitle={t(`empty.${role}`)}
            />
          </RowGroup>
        )
      }
    />
  );
}
