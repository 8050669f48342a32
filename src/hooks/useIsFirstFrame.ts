import { useDeferredValue } from 'react';

/** True until a screen has first been shown, so that it can answer a tap with its top alone. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
