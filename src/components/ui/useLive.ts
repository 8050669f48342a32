import { useSyncExternalStore } from 'react';

/** A value that changes on every slider step. */
export type Live<Value> = { get: () => Value; subscribe: (onChange: () => void) => () => void };

/** What an element does with a live string. */
export type LiveUse = 'words' | 'fieldText' | 'translateX';

/** Gives the value to draw. A phone redraws the caller; a browser writes to `element` instead. */
export function useLive<Value>(live: Live<Value>, _element?: () => unknown, _use?: LiveUse): Value {
  return useSyncExternalStore(live.subscribe, live.get);
}
