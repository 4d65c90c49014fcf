import {useState, type ReactElement} from 'react';

import type {CalendarDate} from '../../utils';
import {Sheet, type SheetControlProps} from '../overlays/Sheet';
import {MonthCalendar} from './MonthCalendar';

interface DatePickerProps {
  value: CalendarDate;

  onSelect: (date: CalendarDate) => void;
}

function DatePicker({value, ...props}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(value);
  return (
    <MonthCalendar
      {...props}
      month={month}
      onMonthChange={setMonth}
      selectedDate={value}
    />
  );
}

/** Closes itself when a day is chosen. */
export function DateSheet({
  isVisible,
  onClose,
  title,
  onSelect,
  ...pickerProps
}: DatePickerProps & SheetControlProps & {title: string}): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <DatePicker
        {...pickerProps}
        onSelect={date => {
          onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
