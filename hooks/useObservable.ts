import { useSyncExternalStore } from 'react';

import type { Observable } from '@/services/Observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the result of `select` changes, so `select` must not create objects. */
export function useObservableSelector<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
