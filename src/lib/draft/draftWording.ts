import type { Section } from '../../data/types';
import { predict } from '../score/score';
import { countText, scoreText } from '../wording';
import { blanksOf, onShow, resultsIf, resultsOf, type Draft } from './draft';
import { shownAt, slipOf } from './entering';
import { droppedSections } from './saveRules';

export const BLANKS_INVITATION = 'Only did a part? Rows may stay blank';

export function skipText(count: number): string {
  return count === 1 ? 'Skip it' : 'Skip them';
}

export function blanksText(draft: Draft): string {
  const { length } = blanksOf(draft);
  if (resultsOf(draft).isEmpty) return BLANKS_INVITATION;
  if (length === 0) return 'This test is complete';
  const fate = draft.skipsBlanks ? 'skipped' : `${length === 1 ? 'counts' : 'count'} as 0`;
  return `${countText(length, 'blank row')} ${fate}`;
}

/** The switch between the two readings of blanks. Empty where they are the same. */
export function blanksSwitchText(draft: Draft): string {
  const { format, raw } = resultsIf(true, draft);
  if (format.skipped.length === 0) return '';
  return draft.skipsBlanks
    ? 'Count as 0'
    : `${skipText(format.skipped.length)} → ${scoreText(predict(format, raw))}`;
}

export function slipText(draft: Draft, section: Section): string {
  const slip = slipOf(draft, section);
  if (!slip) return '';
  // A quiz's count carries on through the day, so it may be the count that is wrong.
  const hasOwnCount = section.kind === 'mc' && onShow(draft).setup.questions !== undefined;
  const wayOut = hasOwnCount ? `. Tap / ${section.maxRaw} to change that` : '';
  const fault =
    slip === 'notWhole'
      ? 'Enter a whole number'
      : `Counts as the maximum, ${section.maxRaw}${wayOut}`;
  return shownAt(draft, section) === undefined ? fault : `Not saved yet. ${fault}`;
}

/** What an update would lose. Empty if nothing. */
export function droppedText(draft: Draft): string {
  const names = droppedSections(draft)
    .map(({ name }) => name)
    .join(', ');
  return names && `This setup has other sections, so saving it drops the results for ${names}.`;
}
