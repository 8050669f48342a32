import { examWithId } from '../src/data/catalog';
import { onShow, resultsOf, valueOf } from '../src/lib/draft/draft';
import { finishTyping, typeValue } from '../src/lib/draft/entering';
import { saveOffer } from '../src/lib/draft/saveRules';
import { pointsOf } from '../src/lib/score/score';
import { openDraft, openEdit, showDraft } from '../src/store/drafts';
import { saveDraft } from '../src/store/saving';
import { enqueue } from '../src/store/storage';
import { useToast } from '../src/store/toast';

let closeLast;

export function closeCalculator() {
  closeLast?.();
  closeLast = undefined;
}

/** A Calculator without its screen. Opening one closes the last. */
export function openCalculator(examId, editedId) {
  closeCalculator();
  const exam = examWithId(examId);
  const store = editedId ? openEdit(exam, editedId) : openDraft(exam);
  closeLast = showDraft(store);
  const sections = () => onShow(store.getState()).sections;
  const calculator = {
    store,
    sections,
    setup: () => onShow(store.getState()).setup,
    values: () => sections().map((section) => valueOf(store.getState(), section) ?? null),
    points: () => pointsOf(resultsOf(store.getState()).format, resultsOf(store.getState()).raw),
    offer: () => saveOffer(store.getState()),
    set(changes) {
      store.setState(changes);
      return calculator;
    },
    /** Takes texts or numbers by section id. */
    enter(values) {
      for (const section of sections().filter(({ id }) => id in values))
        store.setState((draft) =>
          finishTyping(typeValue(draft, section, `${values[section.id]}`), section)
        );
      return calculator;
    },
    setUp: (changes) =>
      calculator.set(({ form }) => ({
        form: { ...form, ...changes, texts: { ...form.texts, ...changes.texts } }
      })),
    save: () => saveDraft(store, 'new'),
    update: () => saveDraft(store, 'update')
  };
  return calculator;
}

export const toast = () => useToast.getState().message ?? useToast.getState().failedSave;

export async function acceptOffer() {
  const { offer } = toast();
  useToast.setState({ message: null });
  await offer.accept();
  await enqueue(async () => {});
}
