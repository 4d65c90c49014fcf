import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, sizes} from '../../theme';
import {
  addMonths,
  formatDateWithTemplate,
  formatMonth,
  getMonthRange,
  getToday,
  MIN_DATE,
  type CalendarDate,
} from '../../utils';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {PeriodStepper} from './PeriodStepper';

interface MonthPickerProps {
  /** Any day of the selected month. */
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Receives the first day of the chosen month. */
  onSelect: (month: CalendarDate) => void;
}

export function MonthPicker({
  value,
  minDate = MIN_DATE,
  maxDate = getToday(),
  onSelect,
}: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const [visibleDate, setVisibleDate] = useState(value);
  const january = formatDateWithTemplate(visibleDate, 'YYYY-01-01');
  const months = Array.from({length: 12}, (_, index) =>
    getMonthRange(addMonths(january, index)),
  );
  return (
    <View>
      <PeriodStepper
        unit="year"
        date={visibleDate}
        minDate={minDate}
        maxDate={maxDate}
        onChange={setVisibleDate}
      />
      <View style={styles.grid}>
        {months.map(({from, to}) => {
          const isSelected = from <= value && value <= to;
          return (
            <Touchable
              key={from}
              aria-label={formatMonth(from)}
              aria-selected={isSelected}
              disabled={from > maxDate || to < minDate}
              onPress={() => onSelect(from)}
              style={[styles.month, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isSelected ? 'onPrimary' : 'text'}>
                {formatDateWithTemplate(from, 'MMM')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  month: {
    width: '33.3%',
    minHeight: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.primary},
}));
