import { shallow } from 'zustand/vanilla/shallow';
import type { PracticeTest } from '../data/types';
import { changeSetup } from '../lib/draft/changeSetup';
import { dayOf } from '../lib/dates';
import {
  dayTaken,
  firstSlip,
  hasResults,
  isUnsaved,
  matchesStored,
  reset
} from '../lib/draft/draft';
import { blankKind, editedTest, leavingOut, newTest, setupOf } from '../lib/history/records';
import { savedText } from '../lib/history/historyWording';
import { stillStored, type DraftStore } from './drafts';
import { newId } from './newId';
import { addTest, updateTest } from './savedTests';
import { hideToastIf, reportWrite, showToast, type Offer } from './toast';

/** The offer lapses with the next change, which accepting it would overwrite. */
function offerUntilChange(store: DraftStore, text: string, offer: Offer): void {
  showToast(text, { offer });
  const stop = store.subscribe((draft, before) => {
    const fields = ['raw', 'label', 'takenOn', 'format'] as const;
    if (fields.every((field) => shallow(draft[field], before[field]))) return;
    stop();
    hideToastIf((message) => message.offer === offer);
  });
}

export function resetDraft(store: DraftStore): void {
  const before = store.getState();
  store.setState(reset);
  if (before.isEdit ? hasResults(before) : isUnsaved(before))
    offerUntilChange(store, 'Results cleared', {
      title: 'Undo',
      accept: () => store.setState(before)
    });
}

/** Turns a test with nothing in one kind of row into a part of the exam. Gives it back if stored. */
export async function leaveOutBlanks(test: PracticeTest): Promise<PracticeTest | undefined> {
  const kind = blankKind(test);
  if (!kind) return undefined;
  const part = leavingOut(test, kind, Date.now());
  const outcome = await updateTest(part, [test.updatedAt]);
  if (outcome !== 'done') return void reportWrite(outcome);
  showToast(savedText('Updated', part, dayOf(part.updatedAt)));
  return part;
}

async function leaveOutInDraft(store: DraftStore, test: PracticeTest): Promise<void> {
  const part = await leaveOutBlanks(test);
  const setup = part && setupOf(part);
  if (!setup || store.getState().stored?.test !== test) return;
  const draft = changeSetup(store.getState(), setup);
  store.setState({
    ...draft,
    setForClass: store.getState().setup,
    stored: { test: part, format: draft.format, versions: [part.updatedAt] }
  });
}

/**
 * Stores the paper once, however often it is called: as a new test, or over the one that the draft
 * was opened on or last saved as. Tells whether this call stored it.
 */
export async function saveDraft(store: DraftStore, way: 'new' | 'update'): Promise<boolean> {
  const draft = store.getState();
  const isRepeat = matchesStored(draft) && (!draft.isEdit || draft.stored?.isWriting);
  if (isRepeat || firstSlip(draft) || !hasResults(draft)) return false;

  const now = Date.now();
  const today = dayOf(now);
  const replaced = way === 'update' ? draft.stored : undefined;
  // A correction after midnight leaves an untouched date alone.
  const takenOn =
    replaced && draft.takenOn === null ? replaced.test.takenOn : dayTaken(draft, today);
  const test = replaced
    ? editedTest(replaced.test, draft, takenOn, now)
    : newTest(draft, newId(), takenOn, now);
  const stored = { test, format: draft.format, versions: [...(replaced?.versions ?? []), now] };
  store.setState({ stored: { ...stored, isWriting: true } });

  const outcome = await (replaced ? updateTest(test, replaced.versions) : addTest(test));

  // During the write the user may have moved on to another paper.
  const isCurrent = store.getState().stored?.test === test;
  if (outcome !== 'done') {
    const earlier = draft.isEdit ? draft.stored : stillStored(draft.stored);
    if (isCurrent) store.setState({ stored: earlier && { ...earlier, isWriting: false } });
    reportWrite(outcome);
    return false;
  }
  if (isCurrent) store.setState({ stored });
  const text = savedText(replaced && !draft.isEdit ? 'Updated' : 'Saved', test, today);
  // Edit returns to Test Detail, which makes the same offer.
  if (blankKind(test) && isCurrent && matchesStored(store.getState()) && !draft.isEdit)
    offerUntilChange(store, text, {
      title: 'Leave it out',
      accept: () => void leaveOutInDraft(store, test)
    });
  else showToast(text);
  return true;
}
