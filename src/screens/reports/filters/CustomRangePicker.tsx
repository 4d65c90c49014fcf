import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MonthCalendar, Text, Touchable} from '../../../components';
import {makeStyles, radius, sizes, spacing} from '../../../theme';
import {
  formatFullDate,
  type CalendarDate,
  type DateRange,
} from '../../../utils';
import type {FilterProps} from './SheetFilter';

const BOUNDS = ['from', 'to'] as const;

export function CustomRangePicker({
  value: range,
  onChange,
}: FilterProps<DateRange>): ReactElement {
  const {t} = useTranslation('reports');
  const styles = useStyles();
  const [activeBound, setActiveBound] = useState<keyof DateRange>('from');
  const [month, setMonth] = useState(range.from);

  function selectDate(date: CalendarDate): void {
    if (activeBound === 'to') {
      onChange({...range, to: date});
      return;
    }
    onChange({from: date, to: date > range.to ? date : range.to});
    setActiveBound('to');
  }

  return (
    <>
      <View style={styles.bounds}>
        {BOUNDS.map(bound => (
          <Touchable
            key={bound}
            role="radio"
            aria-label={`${t(`range.${bound}`)}, ${formatFullDate(range[bound])}`}
            aria-checked={bound === activeBound}
            onPress={() => {
              setActiveBound(bound);
              setMonth(range[bound]);
            }}
            style={[styles.bound, bound === activeBound && styles.active]}>
            <Text variant="caption" color="textSecondary">
              {t(`range.${bound}`)}
            </Text>
            <Text
              variant="label"
              color={bound === activeBound ? 'link' : 'text'}>
              {formatFullDate(range[bound])}
            </Text>
          </Touchable>
        ))}
      </View>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={activeBound === 'to' ? range.from : undefined}
        selectedDate={range[activeBound]}
        onSelect={selectDate}
      />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bounds: {flexDirection: 'row', gap: spacing.md},
  bound: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  active: {borderColor: colors.link, backgroundColor: colors.primaryTint},
}));
