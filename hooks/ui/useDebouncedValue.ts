import { useEffect, useState } from 'react';

/** The pause in typing after which a search is sent to the server. */
export const SEARCH_DEBOUNCE_MS = 300;

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [debouncedValue, delayMs, value]);

  return debouncedValue;
}
