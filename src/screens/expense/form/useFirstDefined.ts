import {useState} from 'react';

/** Keeps the first defined `value`, so that a form stays mounted when its source reloads. */
export function useFirstDefined<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) {
    setFirstValue(value);
  }
  return firstValue ?? value;
}
