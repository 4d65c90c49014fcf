import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ExpenseStatus} from '../../../api';
import {Button, FieldError, OptionRow} from '../../../components';
import {hasAllStatuses, REPORT_STATUSES} from '../reportFilters';
import {SheetFilter, type FilterProps} from './SheetFilter';

function StatusOptions({
  value,
  onChange,
}: FilterProps<ExpenseStatus[]>): ReactElement {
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
    <>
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
  );
}

export function StatusFilter({
  value,
  onChange,
}: FilterProps<ExpenseStatus[]>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const label = hasAllStatuses(value)
    ? t('filters.allStatuses')
    : value.map(status => t(`common:status.${status}`)).join(', ');
  return (
    <SheetFilter name={t('filters.status')} label={label} onChange={onChange}>
      {applyValue => <StatusOptions value={value} onChange={applyValue} />}
    </SheetFilter>
  );
}
