import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ExpenseStatus} from '../../../api';
import {Button, FieldError, OptionRow, Sheet} from '../../../components';
import {hasAllStatuses, REPORT_STATUSES} from '../reportFilters';
import {
  SheetFilter,
  type FilterProps,
  type FilterSheetProps,
} from './SheetFilter';

function StatusSheet({
  sheet,
  value,
  onChange,
}: FilterSheetProps<ExpenseStatus[]>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const [statuses, setStatuses] = useState(value);
  const [hasTriedToApply, setHasTriedToApply] = useState(false);
  const isEmpty = statuses.length === 0;

  function toggleStatus(toggled: ExpenseStatus): void {
    setStatuses(
      REPORT_STATUSES.filter(status =>
        status === toggled
          ? !statuses.includes(status)
          : statuses.includes(status),
      ),
    );
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {isEmpty && hasTriedToApply && (
            <FieldError message={t('filters.statusRequired')} />
          )}
          <Button
            label={t('filters.apply')}
            onPress={() =>
              isEmpty ? setHasTriedToApply(true) : onChange(statuses)
            }
          />
        </>
      }>
      <View>
        <OptionRow
          role="checkbox"
          label={t('filters.allStatuses')}
          isSelected={hasAllStatuses(statuses)}
          onPress={() =>
            setStatuses(hasAllStatuses(statuses) ? [] : REPORT_STATUSES)
          }
        />
        {REPORT_STATUSES.map(status => (
          <OptionRow
            key={status}
            role="checkbox"
            label={t(`common:status.${status}`)}
            isSelected={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function StatusFilter(
  props: FilterProps<ExpenseStatus[]>,
): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const label = hasAllStatuses(props.value)
    ? t('filters.allStatuses')
    : props.value.map(status => t(`common:status.${status}`)).join(', ');
  return (
    <SheetFilter
      {...props}
      name={t('filters.status')}
      label={label}
      renderSheet={sheetProps => <StatusSheet {...sheetProps} />}
    />
  );
}
