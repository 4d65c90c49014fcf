import {useState, type ReactElement} from 'react';

import {FilterPill, type SheetControlProps} from '../../../components';

export interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** `onChange` also closes the sheet. */
export interface FilterSheetProps<Value> extends FilterProps<Value> {
  sheet: SheetControlProps & {title: string};
}

interface SheetFilterProps<Value> extends FilterProps<Value> {
  name: string;
  label: string;
  /** Rendered only while open, so that the sheet's state resets each time. */
  renderSheet: (props: FilterSheetProps<Value>) => ReactElement;
}

/** A filter pill and the sheet that it opens. */
export function SheetFilter<Value>({
  name,
  label,
  value,
  onChange,
  renderSheet,
}: SheetFilterProps<Value>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function applyValue(newValue: Value): void {
    setIsVisible(false);
    onChange(newValue);
  }

  return (
    <>
      <FilterPill
        name={name}
        label={label}
        onPress={() => setIsVisible(true)}
      />
      {isVisible &&
        renderSheet({
          value,
          onChange: applyValue,
          sheet: {title: name, isVisible, onClose: () => setIsVisible(false)},
        })}
    </>
  );
}
