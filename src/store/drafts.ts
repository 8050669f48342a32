import { createStore, type StoreApi } from 'zustand';
import type { Exam } from '../data/types';
import { newDraft, saveBlocker, type Draft } from '../lib/draft';
import { fitsFormat, newTest, resultOf } from '../lib/records';
import { savedText } from '../lib/wording';
import { newId } from './newId';
import { addTest, updateTest, useSavedTests } from './savedTests';
import { reportFailure, showToast } from './toast';

export type DraftStore = StoreApi<Draft>;

const draftsByExam = new Map<string, DraftStore>();

/** The exam's unsaved draft if it has one, or else a fresh one. */
export function openDraft(exam: Exam): DraftStore {
  const earlier = draftsByExam.get(exam.id);
  if (earlier && earlier.getState().phase !== 'saved') return earlier;
  const fresh = createStore(() => newDraft(exam));
  draftsByExam.set(exam.id, fresh);
  return fresh;
}

/** A draft apart from the exam's own, which lasts only as long as its screen. */
export function openEdit(exam: Exam, testId: string): DraftStore | undefined {
  const test = useSavedTests.getState().tests.find(({ id }) => id === testId);
  if (test?.examId !== exam.id || !fitsFormat(test, exam)) return undefined;
  return createStore(() => newDraft(exam, test));
}

export function discardDrafts(): void {
  draftsByExam.clear();
}

/** Stores the paper once, however often it is called. */
export async function saveDraft(store: DraftStore): Promise<void> {
  const draft = store.getState();
  if (draft.phase !== 'unsaved' || saveBlocker(draft)) return;
  const result = resultOf(draft, Date.now());
  store.setState({ phase: 'saving', knownVersions: [...draft.knownVersions, result.updatedAt] });

  const outcome = await (draft.original
    ? updateTest(draft.original.id, result, draft.knownVersions)
    : addTest(newTest(draft.exam, result, newId())));

  // A paper changed during the write is a new one, still unsaved.
  if (store.getState().paper === draft.paper) {
    store.setState({ phase: outcome === 'done' ? 'saved' : 'unsaved' });
  }
  if (outcome === 'done') showToast(savedText(result));
  else reportFailure(outcome);
}
