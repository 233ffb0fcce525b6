import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`; with a delay of 0, at once. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  if (delayMs === 0 && debouncedValue !== value) {
    setDebouncedValue(value);
  }
  useEffect(() => {
    if (debouncedValue === value) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [debouncedValue, value, delayMs]);
  return debouncedValue;
}
