import type { Observable } from '@vault/core';
import { useSyncExternalStore } from 'react';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders again only when the selected value changes. `select` must return a primitive or a stable object. */
export function useObservedValue<Value, Selected>(
  observable: Observable<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
