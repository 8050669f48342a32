import { useSyncExternalStore } from 'react';
import type { Live } from './types';

export function unchanging<Value>(value: Value): Live<Value> {
  return { get: () => value, subscribe: () => () => {} };
}

export function useLiveValue<Value>({ subscribe, get }: Live<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Calls `write` now and after every change, until the returned function is called. */
export function follow<Value>(
  { subscribe, get }: Live<Value>,
  write: (value: Value) => void
): () => void {
  let written = get();
  write(written);
  return subscribe(() => {
    const value = get();
    if (value === written) return;
    written = value;
    write(value);
  });
}
