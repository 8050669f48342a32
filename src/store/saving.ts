import type { PracticeTest } from '../data/types';
import { dayOf } from '../lib/dates';
import {
  blanksOf,
  hasResults,
  onShow,
  reset,
  resultsOf,
  UNTIED,
  type Draft
} from '../lib/draft/draft';
import { skipText } from '../lib/draft/draftWording';
import { acceptSlips, firstSlip } from '../lib/draft/entering';
import { dayTaken, isUnsaved, type SaveWay } from '../lib/draft/saveRules';
import { savedText } from '../lib/history/historyWording';
import { editedTest, newTest } from '../lib/history/recording';
import { countText, dotted } from '../lib/wording';
import type { DraftStore } from './drafts';
import { newId } from './newId';
import { addTest, testsOf, updateTest } from './savedTests';
import { hideToastIf, reportSave, reportWrite, showToast, type Offer } from './toast';

/** Leaving a field or tapping a goal changes none of this. */
function gistOf(draft: Draft): string {
  return JSON.stringify([
    resultsOf(draft).raw,
    blanksOf(draft).length,
    draft.form,
    draft.label,
    draft.takenOn
  ]);
}

/** The offer lapses with the next change, which accepting it would overwrite. */
function offerUntilChange(store: DraftStore, text: string, offer: Offer): void {
  showToast(text, { offer });
  const gist = gistOf(store.getState());
  const stop = store.subscribe((draft) => {
    if (gistOf(draft) === gist) return;
    stop();
    hideToastIf((message) => message.offer === offer);
  });
}

export function resetDraft(store: DraftStore): void {
  const before = store.getState();
  store.setState(reset);
  if (before.tie.kind === 'editing' ? hasResults(before) : isUnsaved(before))
    offerUntilChange(store, 'Results cleared', {
      title: 'Undo',
      accept: () => store.setState(before)
    });
}

/** The screen keeps its results, which may have been meant for a new test. */
function undoOffer(store: DraftStore, before: PracticeTest, updated: PracticeTest): Offer {
  const accept = async (): Promise<void> => {
    const retie = (test: PracticeTest, isWriting?: boolean): void => {
      if (store.getState().tie.test === updated)
        store.setState({ tie: { kind: 'saved', test, isWriting } });
    };
    retie(updated, true);
    const outcome = await updateTest(before, updated);
    retie(outcome === 'done' ? before : updated);
    if (outcome !== 'done') return reportWrite(outcome, undoOffer(store, before, updated));
    showToast('Update undone');
  };
  return { title: 'Undo', accept };
}

function skipOffer(store: DraftStore, count: number): Offer {
  const gist = (): string => gistOf({ ...store.getState(), skipsBlanks: true });
  const offered = gist();
  const offer = {
    title: skipText(count),
    accept: async (): Promise<void> => {
      store.setState({ skipsBlanks: true });
      // By the time of a retry, the screen may hold the next student's results.
      if (gist() === offered) await saveDraft(store, 'update', offer);
    }
  };
  return offer;
}

/**
 * Stores the draft once, however often it is called: as a new test, or over the one that it is
 * tied to. Tells whether this call stored it. A failure offers `retry`.
 */
export async function saveDraft(store: DraftStore, way: SaveWay, retry?: Offer): Promise<boolean> {
  const now = Date.now();
  const today = dayOf(now);
  if (firstSlip(store.getState(), now)) return false;
  store.setState(acceptSlips);
  const draft = store.getState();
  const { exam, label, tie } = draft;
  const isEdit = tie.kind === 'editing';
  const replaced = way === 'update' ? tie.test : undefined;
  if (!hasResults(draft) || (replaced && tie.isWriting) || !(isEdit || isUnsaved(draft)))
    return false;

  const sitting = {
    ...resultsOf(draft),
    setup: onShow(draft).setup,
    label,
    takenOn: dayTaken(draft, way, today)
  };
  const test = replaced
    ? editedTest(replaced, sitting, now)
    : newTest(newId(), exam.id, sitting, now);
  const kind = isEdit ? 'editing' : 'saved';
  store.setState({ tie: { kind, test, isWriting: true } });

  const outcome = await (replaced ? updateTest(test, replaced) : addTest(test));

  const isLost = !isEdit && (outcome === 'gone' || outcome === 'changed');
  // During the write the user may have moved on to another test.
  const isCurrent = store.getState().tie.test === test;
  if (isCurrent)
    store.setState({ tie: outcome === 'done' ? { kind, test } : isLost ? UNTIED : tie });
  reportSave(outcome, retry);
  if (outcome !== 'done') return false;

  const zeroed = draft.skipsBlanks ? 0 : blanksOf(draft).length;
  const text = dotted(
    savedText(replaced && !isEdit ? 'Updated' : 'Saved', test, testsOf(exam.id), today),
    zeroed > 0 && `${countText(zeroed, 'blank row')} counted as 0`
  );
  const offer = replaced
    ? undoOffer(store, replaced, test)
    : zeroed > 0 && skipOffer(store, zeroed);
  if (offer && isCurrent && !isEdit && !isUnsaved(store.getState()))
    offerUntilChange(store, text, offer);
  else showToast(text);
  return true;
}
