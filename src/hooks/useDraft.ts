import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../lib/draft/draft';
import type { DraftStore } from '../store/drafts';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = useContext(DraftContext);
  if (!store) throw new Error('A draft is only available inside the Calculator');
  return store;
}

/** Redraws only when the selected value changes, so select as little as will do. */
export function useDraft<Selected>(select: (draft: Draft) => Selected): Selected {
  return useStore(useDraftStore(), select);
}

/** For a part that follows the selected value by itself, with `useLive`. */
export function useLiveDraft<Selected>(select: (draft: Draft) => Selected): {
  get: () => Selected;
  subscribe: DraftStore['subscribe'];
} {
  const { getState, subscribe } = useDraftStore();
  return { get: () => select(getState()), subscribe };
}
