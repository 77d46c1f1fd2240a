import { useEffect, useState } from 'react';

export const DEBOUNCE_MS = 300;

/** Returns `value` once it has been unchanged for `DEBOUNCE_MS`. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
