import type { Day, Exam, Format, PracticeTest, RawScores, Section, Setup } from '../../data/types';
import { DEFAULT_SETUP, formatOf } from '../setup/format';
import { keptLabel } from '../labels';
import { rawOf } from '../score/score';
import { parseWholeNumber } from '../typing';

/** `overMaximum` becomes `accepted` once Save has led the user to it. */
type Slip = 'notWhole' | 'overMaximum' | 'accepted';

/** The saved test that a draft was opened on, or was last saved as. */
export type Stored = {
  test: PracticeTest;
  format: Format;
  /** Each `updatedAt` that this draft has seen or written. */
  versions: readonly number[];
  isWriting?: boolean;
};

export type Draft = {
  exam: Exam;
  setup: Setup;
  format: Format;
  raw: RawScores;
  /** The values of rows that a setting has taken away, by task, for a change of mind. */
  shelved: RawScores;
  /** The paper before the last change of year, which may have had settings that this year lacks. */
  beforeYear?: Setup;
  /** The paper that was set, while "Leave it out" has narrowed it for one student. */
  setForClass?: Setup;
  /** The rows last set by typing, by section id. */
  typed: Readonly<Record<string, { text: string; slip?: Slip; unclamped?: number } | undefined>>;
  label: string;
  /** Null until a day is picked: today, whenever Save is tapped. */
  takenOn: Day | null;
  /** Whether there has been an input or a tap on a goal. */
  isTouched: boolean;
  isEdit: boolean;
  stored?: Stored;
};

function clamp({ maxRaw }: Section, value: number): number {
  return Math.min(maxRaw, Math.max(0, value));
}

function rawFor({ sections }: Format, source: RawScores): RawScores {
  return Object.fromEntries(
    sections.map((section) => [section.id, clamp(section, rawOf(source, section.id))])
  );
}

export function newDraft(exam: Exam, setup: Setup = DEFAULT_SETUP): Draft {
  const format = formatOf(exam, setup);
  return {
    exam,
    setup,
    format,
    raw: rawFor(format, {}),
    shelved: {},
    beforeYear: undefined,
    setForClass: undefined,
    typed: {},
    label: '',
    takenOn: null,
    isTouched: false,
    isEdit: false,
    stored: undefined
  };
}

export function editDraft(exam: Exam, setup: Setup, test: PracticeTest): Draft {
  const draft = newDraft(exam, setup);
  return {
    ...draft,
    raw: rawFor(draft.format, test.raw),
    label: test.label ?? '',
    takenOn: test.takenOn,
    isTouched: true,
    isEdit: true,
    stored: { test, format: draft.format, versions: [test.updatedAt] }
  };
}

function withTyped(draft: Draft, section: Section, entry: Draft['typed'][string]): Draft {
  return { ...draft, typed: { ...draft.typed, [section.id]: entry } };
}

export function touch(draft: Draft): Draft {
  return draft.isTouched ? draft : { ...draft, isTouched: true };
}

export function valueOf(draft: Draft, section: Section): number {
  return rawOf(draft.raw, section.id);
}

export function fieldTextOf(draft: Draft, section: Section): string {
  return draft.typed[section.id]?.text ?? String(valueOf(draft, section));
}

export function setValue(draft: Draft, section: Section, wanted: number): Draft {
  const value = clamp(section, Math.round(wanted));
  const untyped = draft.typed[section.id] ? withTyped(draft, section, undefined) : draft;
  if (value === valueOf(draft, section)) return untyped;
  return { ...untyped, isTouched: true, raw: { ...draft.raw, [section.id]: value } };
}

export function stepValue(draft: Draft, section: Section, step: number): Draft {
  return setValue(draft, section, valueOf(draft, section) + step);
}

/** The text stays as typed, or "12.5" in a 4-point row would become "4.5". */
export function typeValue(draft: Draft, section: Section, text: string): Draft {
  const value = parseWholeNumber(text);
  if (value === null) return withTyped(draft, section, { text, slip: 'notWhole' });
  const over = value > section.maxRaw && ({ slip: 'overMaximum', unclamped: value } as const);
  return withTyped(setValue(draft, section, value), section, { text, ...over });
}

/** On leaving a field, it shows the number that counts, if its text is one. */
export function finishTyping(draft: Draft, section: Section): Draft {
  const entry = draft.typed[section.id];
  if (!entry || entry.slip === 'notWhole') return draft;
  return withTyped(draft, section, { ...entry, text: String(valueOf(draft, section)) });
}

export function wasTyped(draft: Draft): boolean {
  return Object.values(draft.typed).some((entry) => entry !== undefined);
}

/** The first row that the user must see before the paper is saved. */
export function firstSlip({ format, typed }: Draft): Section | undefined {
  return format.sections.find(({ id }) => typed[id]?.slip && typed[id].slip !== 'accepted');
}

/** For when the user has been led to a row. A number over the maximum may then stand. */
export function showSlip(draft: Draft, section: Section): Draft {
  const entry = draft.typed[section.id];
  if (entry?.slip !== 'overMaximum') return draft;
  return withTyped(draft, section, { ...entry, text: String(section.maxRaw), slip: 'accepted' });
}

/** The field is never cut, because an input method may be composing. Save does the cutting. */
export function isLabelTooLong({ label }: Draft): boolean {
  return keptLabel(label) !== label.trim();
}

/** The day that Save would store. Only a test already saved with a future day may keep one. */
export function dayTaken({ takenOn, stored }: Draft, today: Day): Day {
  return takenOn !== null && (takenOn <= today || takenOn === stored?.test.takenOn)
    ? takenOn
    : today;
}

/** Outside Edit the label goes too, so that the next student is not saved under the last one's name. */
export function reset(draft: Draft): Draft {
  const { exam, setup, setForClass = setup, takenOn, label, isEdit, stored } = draft;
  return { ...newDraft(exam, setForClass), takenOn, ...(isEdit && { label, isEdit, stored }) };
}

export function hasResults({ raw }: Draft): boolean {
  return Object.values(raw).some((value) => value > 0);
}

/** Whether the paper on screen is the one that was saved. */
export function matchesStored(draft: Draft): boolean {
  if (!draft.stored || firstSlip(draft)) return false;
  const { test, format } = draft.stored;
  return (
    format === draft.format &&
    format.sections.every(({ id }) => rawOf(draft.raw, id) === rawOf(test.raw, id)) &&
    (draft.takenOn ?? test.takenOn) === test.takenOn &&
    keptLabel(draft.label) === keptLabel(test.label ?? '')
  );
}

/** Whether dropping the draft would lose something that the user entered. */
export function isUnsaved(draft: Draft): boolean {
  if (draft.stored) return !matchesStored(draft);
  return hasResults(draft) || draft.label.trim() !== '' || firstSlip(draft) !== undefined;
}

/** `either` is a change after Save, which may be a correction or the next student. */
type SaveOffer = 'save' | 'saved' | 'either';

export function saveOffer(draft: Draft): SaveOffer {
  if (!draft.stored || draft.isEdit) return 'save';
  if (!matchesStored(draft)) return 'either';
  return draft.stored.isWriting ? 'save' : 'saved';
}
