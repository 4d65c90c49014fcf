import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, MonthPicker, OptionRow, Sheet} from '../../../components';
import {
  formatDateRange,
  getMonthRange,
  getToday,
  type DateRange,
} from '../../../utils';
import {CustomRangePicker} from './CustomRangePicker';
import {classifyRange, getPresetRange, RANGE_PRESETS} from './rangePresets';
import {
  SheetFilter,
  type FilterProps,
  type FilterSheetProps,
} from './SheetFilter';

const PICKERS = ['anyMonth', 'custom'] as const;

type Picker = (typeof PICKERS)[number];

function RangeOptions({
  value,
  onChange,
  onOpenPicker,
}: FilterProps<DateRange> & {
  onOpenPicker: (picker: Picker) => void;
}): ReactElement {
  const {t} = useTranslation('reports');
  const selectedOption = classifyRange(value);
  return (
    <View>
      {RANGE_PRESETS.map(preset => (
        <OptionRow
          key={preset}
          role="radio"
          label={t(`range.${preset}`)}
          description={formatDateRange(getPresetRange(preset))}
          isSelected={preset === selectedOption}
          onPress={() => onChange(getPresetRange(preset))}
        />
      ))}
      {PICKERS.map(picker => (
        <OptionRow
          key={picker}
          role="radio"
          label={t(`range.${picker}`)}
          description={
            picker === selectedOption ? formatDateRange(value) : undefined
          }
          isSelected={picker === selectedOption}
          onPress={() => onOpenPicker(picker)}
        />
      ))}
    </View>
  );
}

/** A picker replaces the options within the sheet, because iOS shows one modal at a time. */
function RangeSheet({
  sheet,
  value,
  onChange,
}: FilterSheetProps<DateRange>): ReactElement {
  const {t} = useTranslation('reports');
  const [picker, setPicker] = useState<Picker>();
  const [customRange, setCustomRange] = useState({
    from: value.from,
    to: value.to < getToday() ? value.to : getToday(),
  });
  return (
    <Sheet
      {...sheet}
      footer={
        picker === 'custom' && (
          <Button
            label={t('filters.apply')}
            onPress={() => onChange(customRange)}
          />
        )
      }>
      {picker === undefined && (
        <RangeOptions
          value={value}
          onChange={onChange}
          onOpenPicker={setPicker}
        />
      )}
      {picker === 'anyMonth' && (
        <MonthPicker
          value={value.from}
          onSelect={month => onChange(getMonthRange(month))}
        />
      )}
      {picker === 'custom' && (
        <CustomRangePicker value={customRange} onChange={setCustomRange} />
      )}
    </Sheet>
  );
}

export function RangeFilter(props: FilterProps<DateRange>): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <SheetFilter
      {...props}
      name={t('range.name')}
      label={formatDateRange(props.value)}
      renderSheet={sheetProps => <RangeSheet {...sheetProps} />}
    />
  );
}
