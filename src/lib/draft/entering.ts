import type { Section } from '../../data/types';
import { sectionKey } from '../setup/format';
import { parseWholeNumber } from '../typing';
import { givenFor, onShow, valueOf, type Draft, type Entry } from './draft';

/** A Save this soon after one that led to a slip is the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

export function entryOf({ entries }: Draft, section: Section): Entry | undefined {
  return entries[sectionKey(section)];
}

function withEntry(draft: Draft, section: Section, entry: Entry): Draft {
  return { ...draft, entries: { ...draft.entries, [sectionKey(section)]: entry } };
}

/** Undefined makes the section blank. */
export function setValue(draft: Draft, section: Section, wanted: number | undefined): Draft {
  const value = wanted && Math.min(section.maxRaw, Math.max(0, Math.round(wanted)));
  const isSame = value === givenFor(draft, section) && !entryOf(draft, section)?.isTyped;
  return isSame ? draft : withEntry(draft, section, { value });
}

/** A step down enters 0 in a blank section. A fresh one at 0 makes it blank; a held one stops there. */
export function stepValue(draft: Draft, section: Section, step: number, isHeld?: boolean): Draft {
  const value = valueOf(draft, section);
  return setValue(
    draft,
    section,
    value === 0 && step < 0 && !isHeld ? undefined : (value ?? 0) + step
  );
}

/** The text stays as typed, or "12.5" in a 4-point section would become "4.5". */
export function typeValue(draft: Draft, section: Section, text: string): Draft {
  const value =
    text.trim() === '' ? undefined : (parseWholeNumber(text) ?? valueOf(draft, section));
  return withEntry(draft, section, { value, text, isTyped: true });
}

/** On leaving a field, it shows the number that counts, if its text is one. */
export function finishTyping(draft: Draft, section: Section): Draft {
  const entry = entryOf(draft, section);
  if (entry?.text === undefined || slipOf(draft, section) === 'notWhole') return draft;
  return withEntry(draft, section, { ...entry, text: undefined });
}

export function fieldTextOf(draft: Draft, section: Section): string {
  return entryOf(draft, section)?.text ?? `${valueOf(draft, section) ?? ''}`;
}

export function slipOf(draft: Draft, section: Section): 'notWhole' | 'overMaximum' | undefined {
  const text = entryOf(draft, section)?.text;
  if (text && parseWholeNumber(text) === null) return 'notWhole';
  return (givenFor(draft, section) ?? 0) > section.maxRaw ? 'overMaximum' : undefined;
}

/** When Save led to the section's slip as it now stands. */
export function shownAt(draft: Draft, section: Section): number | undefined {
  const shown = entryOf(draft, section)?.shown;
  return shown?.maxRaw === section.maxRaw ? shown.at : undefined;
}

/** The first slip that holds up a Save at this time. One over the maximum stands once it was seen. */
export function firstSlip(draft: Draft, now: number = Infinity): Section | undefined {
  return onShow(draft).sections.find((section) => {
    const slip = slipOf(draft, section);
    const at = slip === 'overMaximum' ? shownAt(draft, section) : undefined;
    return slip && (at === undefined || Math.abs(now - at) < DOUBLE_TAP_MS);
  });
}

export function showSlip(draft: Draft, section: Section, at: number): Draft {
  const entry = { ...entryOf(draft, section), value: givenFor(draft, section) };
  const shown = { at, maxRaw: section.maxRaw };
  return finishTyping(withEntry(draft, section, { ...entry, shown }), section);
}

/** Each number over its maximum becomes the maximum. */
export function acceptSlips(draft: Draft): Draft {
  return onShow(draft)
    .sections.filter((section) => slipOf(draft, section))
    .reduce((accepted, section) => withEntry(accepted, section, { value: section.maxRaw }), draft);
}
