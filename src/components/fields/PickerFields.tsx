import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useLanguage} from '../../i18n';
import {formatDay} from '../../utils';
import type {IconName} from '../basics/Icon';
import type {SheetControlProps} from '../overlays/Sheet';
import {DateSheet} from '../pickers/DateSheet';
import {OptionSheet, type Option} from '../pickers/OptionSheet';
import {DetailRow} from '../rows/DetailRow';
import {RowFieldError} from './FieldError';
import type {FieldProps} from './types';

interface PickerRowProps {
  label: string;
  value: string;
  icon?: IconName;
  errorMessage: string | undefined;
  renderSheet: (props: SheetControlProps & {title: string}) => ReactElement;
}

function PickerRow({
  errorMessage,
  renderSheet,
  ...rowProps
}: PickerRowProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <DetailRow
        {...rowProps}
        onPress={() => {
          Keyboard.dismiss();
          setIsVisible(true);
        }}
      />
      <RowFieldError message={errorMessage} />
      {renderSheet({
        isVisible,
        onClose: () => setIsVisible(false),
        title: rowProps.label,
      })}
    </View>
  );
}

/** A `RowGroup` row that opens a calendar, limited to today and earlier. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  useLanguage();
  const {field, fieldState} = useController({control, name});
  return (
    <PickerRow
      icon="calendar"
      label={label}
      value={formatDay(field.value)}
      errorMessage={fieldState.error?.message}
      renderSheet={props => (
        <DateSheet {...props} value={field.value} onSelect={field.onChange} />
      )}
    />
  );
}

interface SelectFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly Option<string | null>[];
  icon?: IconName;
}

/** A `RowGroup` row that opens a list of options. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  icon,
}: SelectFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const selectedOption = options.find(({value}) => value === field.value);
  return (
    <PickerRow
      icon={icon}
      label={label}
      value={selectedOption?.label ?? t('fields.select')}
      errorMessage={fieldState.error?.message}
      renderSheet={props => (
        <OptionSheet
          {...props}
          options={options}
          selectedValue={field.value}
          onSelect={field.onChange}
        />
      )}
    />
  );
}
