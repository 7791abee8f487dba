import { useEffect, useState } from 'react';

/**
 * Follows `value` one task later, so that a control responds before the list that depends on it. `useDeferredValue`
 * would not do: FlashList changes its layouts while it renders, so its render must not be interrupted.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), 0);
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}
