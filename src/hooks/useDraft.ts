import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../lib/draft';
import type { DraftStore } from '../store/drafts';

export const DraftContext = createContext<DraftStore | null>(null);

type Selector<Selected> = (draft: Draft) => Selected;

export function useDraftStore(): DraftStore {
  const store = useContext(DraftContext);
  if (!store) throw new Error('A draft is only available inside the Calculator');
  return store;
}

/** Redraws when the selected value changes. For what changes now and then. */
export function useDraft<Selected>(select: Selector<Selected>): Selected {
  return useStore(useDraftStore(), select);
}

/** Never redraws. For what changes on every step: hand the result to a live part. */
export function useLive<Selected>(select: Selector<Selected>): {
  get: () => Selected;
  subscribe: (onChange: () => void) => () => void;
} {
  const { getState, subscribe } = useDraftStore();
  return { get: () => select(getState()), subscribe };
}
