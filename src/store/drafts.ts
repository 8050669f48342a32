import { createStore, type StoreApi } from 'zustand';
import type { Exam, FormatYear, PracticeTest } from '../data/types';
import { dayOf } from '../lib/dates';
import { editDraft, newDraft, onShow, reset, UNTIED, type Draft } from '../lib/draft/draft';
import { isUnsaved, untied } from '../lib/draft/saveRules';
import { hasSkipped, lastSaved, setupOf } from '../lib/history/records';
import { setupKey } from '../lib/setup/format';
import { hasSettings } from '../lib/setup/setup';
import { changeExamPref, rememberedYear, usePreferences } from './preferences';
import { findTest, testsOf, useSavedTests } from './savedTests';
import { hideDraftToasts, reportWrite } from './toast';

export type DraftStore = StoreApi<Draft>;

/** The drafts that were left with something in them, by exam. */
const keptDrafts = new Map<string, Draft | undefined>();
let draftOnShow: DraftStore | undefined;

/** It carries on from the exam's last test, if that was saved today. */
function freshDraft(exam: Exam): Draft {
  const year = rememberedYear(usePreferences.getState(), exam);
  const last = lastSaved(testsOf(exam.id));
  return last && dayOf(last.createdAt) === dayOf(Date.now())
    ? newDraft(exam, { ...setupOf(last), year }, hasSkipped(last))
    : newDraft(exam, { year });
}

export function openDraft(exam: Exam): DraftStore {
  return createStore(() => keptDrafts.get(exam.id) ?? freshDraft(exam));
}

/** A draft apart from the exam's own, which lasts only as long as its screen. */
export function openEdit(exam: Exam, testId: string): DraftStore | undefined {
  const test = findTest(testId);
  const setup = test?.examId === exam.id && setupOf(test);
  return setup ? createStore(() => editDraft(exam, setup, test)) : undefined;
}

/** Whether neither a fresh draft nor a saved test's settings would bring this setup back. */
function hasOwnSetup(draft: Draft): boolean {
  const saved = testsOf(draft.exam.id).map(setupOf).filter(hasSettings);
  const own = setupKey(onShow(draft).setup);
  return ![onShow(freshDraft(draft.exam)).setup, ...saved].some(
    (setup) => setup && setupKey(setup) === own
  );
}

/** What of a draft outlasts leaving it, if anything does. */
function worthKeeping(draft: Draft): Draft | undefined {
  if (draft.tie.test && !isUnsaved(draft)) return undefined;
  const left = untied(draft);
  // Results can be out of sight, in the other year's sections.
  if (isUnsaved(left) || Object.values(left.entries).some((entry) => entry?.value)) return left;
  return hasOwnSetup(left) ? { ...reset(left), takenOn: null } : undefined;
}

/** Makes the draft the one on screen, until the returned function is called. */
export function showDraft(store: DraftStore): () => void {
  draftOnShow = store;
  // Another window may delete or change the test just saved.
  const stopFollowing = useSavedTests.subscribe(() => {
    const { kind, test, isWriting } = store.getState().tie;
    if (kind === 'saved' && !isWriting && findTest(test.id)?.updatedAt !== test.updatedAt)
      store.setState({ tie: UNTIED });
  });
  return () => {
    draftOnShow = undefined;
    stopFollowing();
    hideDraftToasts();
    const draft = store.getState();
    if (draft.tie.kind !== 'editing') keptDrafts.set(draft.exam.id, worthKeeping(draft));
  };
}

export function lastTestWithSettings({ id }: Exam): PracticeTest | undefined {
  return lastSaved(testsOf(id).filter((test) => hasSettings(test.paper) && setupOf(test)));
}

export function rememberYear({ exam, tie }: Draft, formatYear: FormatYear): void {
  // An old test's year says nothing of the next one's.
  if (tie.kind !== 'editing') void changeExamPref(exam.id, { formatYear }).then(reportWrite);
}

/** Whether a restart would lose anything: a kept draft, or whatever is set on screen. */
export function hasUnsavedWork(): boolean {
  const shown = draftOnShow?.getState();
  if ([...keptDrafts].some(([examId, kept]) => kept && examId !== shown?.exam.id)) return true;
  return (
    shown !== undefined &&
    (shown.tie.kind === 'editing' || shown.takenOn !== null || worthKeeping(shown) !== undefined)
  );
}

export function discardDrafts(): void {
  keptDrafts.clear();
}
