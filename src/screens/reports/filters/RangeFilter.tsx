import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MonthPicker, OptionRow} from '../../../components';
import {formatDateRange, getMonthRange, type DateRange} from '../../../utils';
import {CustomRangePicker} from './CustomRangePicker';
import {classifyRange, getPresetRange, RANGE_PRESETS} from './rangePresets';
import {SheetFilter, type FilterProps} from './SheetFilter';

const PICKERS = ['anyMonth', 'custom'] as const;

/** The pickers replace the options in one sheet, because iOS shows one modal at a time. */
function RangeOptions({value, onChange}: FilterProps<DateRange>): ReactElement {
  const {t} = useTranslation('reports');
  const [openPicker, setOpenPicker] = useState<(typeof PICKERS)[number]>();
  const selectedOption = classifyRange(value);

  if (openPicker === 'anyMonth') {
    return (
      <MonthPicker
        value={value.from}
        onSelect={month => onChange(getMonthRange(month))}
      />
    );
  }
  if (openPicker === 'custom') {
    return <CustomRangePicker value={value} onChange={onChange} />;
  }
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
          onPress={() => setOpenPicker(picker)}
        />
      ))}
    </View>
  );
}

export function RangeFilter({
  value,
  onChange,
}: FilterProps<DateRange>): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <SheetFilter
      name={t('range.name')}
      label={formatDateRange(value)}
      onChange={onChange}>
      {applyValue => <RangeOptions value={value} onChange={applyValue} />}
    </SheetFilter>
  );
}
