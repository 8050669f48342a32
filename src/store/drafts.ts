import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_YEAR } from '../data/builders';
import type { Exam, PracticeTest, Setup } from '../data/types';
import { changeSetup } from '../lib/draft/changeSetup';
import { editDraft, isUnsaved, newDraft, type Draft, type Stored } from '../lib/draft/draft';
import { yearsOf } from '../lib/setup/format';
import { isOrdinary } from '../lib/setup/setup';
import { setupOf } from '../lib/history/records';
import { changeExamPref, usePreferences } from './preferences';
import { findTest, useSavedTests } from './savedTests';
import { hideToastIf, reportWrite } from './toast';

export type DraftStore = StoreApi<Draft>;

const draftsByExam = new Map<string, DraftStore>();
/** The paper of each exam's last finished draft, which may never have been saved. */
const lastSetups = new Map<string, Setup>();
let draftOnShow: DraftStore | undefined;

/** `stored`, unless its test has since been deleted or changed by other means. */
export function stillStored(stored: Stored | undefined): Stored | undefined {
  const test = stored && findTest(stored.test.id);
  return test && stored.versions.includes(test.updatedAt) ? stored : undefined;
}

/** The exam's unsaved draft if it has one, or else a fresh one. */
export function openDraft(exam: Exam): DraftStore {
  const earlier = draftsByExam.get(exam.id);
  if (earlier) {
    const { setup: shown, setForClass: setup = shown, stored } = earlier.getState();
    if (isUnsaved(earlier.getState())) {
      if (stored && !stillStored(stored)) earlier.setState({ stored: undefined });
      return earlier;
    }
    if (stored || !isOrdinary(setup.paper)) lastSetups.set(exam.id, setup);
  }
  const pref = usePreferences.getState().examPrefs.find(({ examId }) => examId === exam.id);
  const year = yearsOf(exam).find((known) => known === pref?.formatYear) ?? DEFAULT_YEAR;
  const fresh = createStore(() => newDraft(exam, { year, paper: {} }));
  draftsByExam.set(exam.id, fresh);
  return fresh;
}

/** A draft apart from the exam's own, which lasts only as long as its screen. */
export function openEdit(exam: Exam, testId: string): DraftStore | undefined {
  const test = findTest(testId);
  const setup = test?.examId === exam.id && setupOf(test);
  return setup ? createStore(() => editDraft(exam, setup, test)) : undefined;
}

/** Marks the draft as the one on screen, until the returned function is called. */
export function showDraft(store: DraftStore): () => void {
  draftOnShow = store;
  return () => {
    draftOnShow = undefined;
    hideToastIf(({ offer }) => offer);
  };
}

/** The exam's last paper, if it was not the ordinary one. */
export function lastSetupOf({ id }: Exam): Setup | undefined {
  let lastSaved: PracticeTest | undefined;
  for (const test of useSavedTests.getState().tests)
    if (test.examId === id && test.createdAt >= (lastSaved?.createdAt ?? 0)) lastSaved = test;
  const setup = lastSetups.get(id) ?? (lastSaved && setupOf(lastSaved));
  return setup && !isOrdinary(setup.paper) ? setup : undefined;
}

export function chooseSetup(store: DraftStore, setup: Setup): void {
  const draft = store.getState();
  store.setState(changeSetup(draft, setup));
  // An old test's year says nothing of the next paper's.
  if (setup.year !== draft.setup.year && !draft.isEdit)
    void changeExamPref(draft.exam.id, { formatYear: setup.year }).then(reportWrite);
}

/** Whether a restart would lose anything: marks anywhere, or the date and paper on screen. */
export function hasUnsavedWork(): boolean {
  const shown = draftOnShow?.getState();
  if (shown && (shown.isEdit || shown.takenOn !== null || !isOrdinary(shown.setup.paper)))
    return true;
  return [...draftsByExam.values()].some((store) => isUnsaved(store.getState()));
}

export function discardDrafts(): void {
  draftsByExam.clear();
  lastSetups.clear();
}
