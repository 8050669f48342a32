import type { Day, Section } from '../../data/types';
import { formatOfTest } from '../history/records';
import { keptLabel } from '../labels';
import { rawOf } from '../score/score';
import { sectionKey } from '../setup/format';
import { hasResults, onShow, resultsOf, UNTIED, valueOf, type Draft } from './draft';
import { firstSlip, slipOf } from './entering';

export type SaveWay = 'new' | 'update';

/** The day picked, or else the test's own for an update and today for a new one. */
export function dayTaken({ takenOn, tie }: Draft, way: SaveWay, today: Day): Day {
  // A clock that was put back can leave a picked day in the future.
  if (takenOn !== null && takenOn <= today) return takenOn;
  return way === 'update' && tie.test ? tie.test.takenOn : today;
}

function hasSlip(draft: Draft): boolean {
  return onShow(draft).sections.some((section) => slipOf(draft, section));
}

function hasSameValues(draft: Draft): boolean {
  return onShow(draft).sections.every(
    (section) => (valueOf(draft, section) ?? 0) === rawOf(draft.tie.test?.raw ?? {}, section.id)
  );
}

function hasSameLabel({ label, tie }: Draft): boolean {
  return keptLabel(label) === keptLabel(tie.test?.label ?? '');
}

/** Whether dropping the draft would lose something that the user entered. */
export function isUnsaved(draft: Draft): boolean {
  const { test } = draft.tie;
  if (!hasSameValues(draft) || !hasSameLabel(draft) || hasSlip(draft)) return true;
  return (
    test !== undefined &&
    (resultsOf(draft).format !== formatOfTest(test) ||
      (draft.takenOn ?? test.takenOn) !== test.takenOn)
  );
}

/** After Save, a change may be a correction or the next student. `update` and `new` say which is likelier. */
export function saveOffer(draft: Draft): 'save' | 'saved' | SaveWay {
  const { tie } = draft;
  if (tie.kind !== 'saved' || !hasResults(draft)) return 'save';
  if (!isUnsaved(draft)) return tie.isWriting ? 'save' : 'saved';
  const isRenamed = tie.test.label && keptLabel(draft.label) && !hasSameLabel(draft);
  return hasSameValues(draft) && !isRenamed ? 'update' : 'new';
}

/** While a slip holds up saving, one button is enough to lead to it. */
export function offersBothWays(draft: Draft): boolean {
  return ['new', 'update'].includes(saveOffer(draft)) && !firstSlip(draft);
}

/** The sections whose stored results an update would drop, because the setup no longer has them. */
export function droppedSections(draft: Draft): Section[] {
  const { test } = draft.tie;
  const kept = onShow(draft).sections.map(sectionKey);
  return ((test && formatOfTest(test)?.sections) ?? []).filter(
    (section) => test?.raw[section.id] && !kept.includes(sectionKey(section))
  );
}

/** Ends the tie to a saved test, whose label goes with it. */
export function untied(draft: Draft): Draft {
  return { ...draft, tie: UNTIED, label: hasSameLabel(draft) ? '' : draft.label };
}
