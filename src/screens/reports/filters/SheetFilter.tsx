import {useState, type ReactElement, type ReactNode} from 'react';

import {FilterPill, Sheet} from '../../../components';

export interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface SheetFilterProps<Value> extends Pick<FilterProps<Value>, 'onChange'> {
  name: string;
  label: string;
  /** Mounts with the sheet, so its state starts afresh each time. */
  children: (applyValue: (value: Value) => void) => ReactNode;
}

/** A filter pill and the sheet that it opens. */
export function SheetFilter<Value>({
  name,
  label,
  onChange,
  children,
}: SheetFilterProps<Value>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function applyValue(value: Value): void {
    setIsVisible(false);
    onChange(value);
  }

  return (
    <>
      <FilterPill
        name={name}
        label={label}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        title={name}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}>
        {children(applyValue)}
      </Sheet>
    </>
  );
}
