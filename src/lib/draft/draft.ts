import type { Day, Exam, Format, PracticeTest, RawScores, Section, Setup } from '../../data/types';
import { lastResult, oncePer } from '../memo';
import { formatOf, ofKind, sectionKey, TOTAL_ID } from '../setup/format';
import { formFor, readForm, type SetupForm } from '../setup/setupForm';

/** What the user gave for one section. */
export type Entry = {
  /** As given, so it may be above the maximum. Absent for a blank. */
  value?: number;
  isTyped?: boolean;
  /** The field's text while it is being typed, or for as long as it is no whole number. */
  text?: string;
  /** When Save last led the user to this slip, and the maximum that it showed them. */
  shown?: { at: number; maxRaw: number };
};

/** The record that a draft was just saved as, or is editing. */
export type Tie =
  | { kind: 'none'; test?: never; isWriting?: never }
  | { kind: 'saved' | 'editing'; test: PracticeTest; isWriting?: boolean };

/** Only what the user entered and chose. All else is derived. */
export type Draft = {
  exam: Exam;
  form: SetupForm;
  /** By `sectionKey`, for every section ever shown, so that a change of setup loses nothing. */
  entries: Readonly<Record<string, Entry | undefined>>;
  skipsBlanks: boolean;
  label: string;
  /** Null until a day is picked. */
  takenOn: Day | null;
  /** A tap on a goal shows a plan even before the first entry. */
  hasAskedForPlan: boolean;
  tie: Tie;
};

export const UNTIED: Tie = { kind: 'none' };

const UNTOUCHED = { entries: {}, label: '', hasAskedForPlan: false, tie: UNTIED };

export function newDraft(exam: Exam, setup: Setup, skipsBlanks: boolean = false): Draft {
  return { ...UNTOUCHED, exam, form: formFor(setup), skipsBlanks, takenOn: null };
}

export function editDraft(exam: Exam, setup: Setup, test: PracticeTest): Draft {
  const { sections, skipped } = formatOf(exam, setup, test.paper?.leftOut);
  return {
    ...newDraft(exam, setup, skipped.length > 0),
    entries: Object.fromEntries(
      sections.map((section) => [sectionKey(section), { value: test.raw[section.id] }])
    ),
    label: test.label ?? '',
    tie: { kind: 'editing', test }
  };
}

/** Outside Edit the label goes too, so that the next student is not saved under the last one's name. */
export function reset(draft: Draft): Draft {
  return { ...draft, ...(draft.tie.kind === 'editing' ? { entries: {} } : UNTOUCHED) };
}

const setups = oncePer<SetupForm, Format & { setup: Setup }>();

/** The draft's setup, and its format with nothing skipped: all that is on show. */
export function onShow({ exam, form }: Draft): Format & { setup: Setup } {
  return setups(form, () => {
    const { setup } = readForm(exam, form);
    return { setup, ...formatOf(exam, setup) };
  });
}

/** What a section counts as, or undefined for a blank. */
export function valueOf(draft: Draft, section: Section): number | undefined {
  const given = givenFor(draft, section);
  return given && Math.min(given, section.maxRaw);
}

/** The number before any clamping. One total follows its tasks until it is itself entered. */
export function givenFor(draft: Draft, section: Section): number | undefined {
  const entry = draft.entries[sectionKey(section)];
  if (entry || section.id !== TOTAL_ID) return entry?.value;
  const tasks = ofKind('fr', formatOf(draft.exam, { year: draft.form.year }).sections);
  const values = tasks.flatMap((task) => valueOf(draft, task) ?? []);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) : undefined;
}

export function blanksOf(draft: Draft): Section[] {
  return onShow(draft).sections.filter((section) => valueOf(draft, section) === undefined);
}

export type Results = { format: Format; raw: RawScores; isEmpty: boolean };

export function resultsIf(skipsBlanks: boolean, draft: Draft): Results {
  const { setup, sections } = onShow(draft);
  const blankIds = blanksOf(draft).map(({ id }) => id);
  const isEmpty = blankIds.length === sections.length;
  const format = formatOf(draft.exam, setup, skipsBlanks && !isEmpty ? blankIds : []);
  const values = format.sections.map((section) => [section.id, valueOf(draft, section) ?? 0]);
  return { format, raw: Object.fromEntries(values), isEmpty };
}

/** What the score, the plan and Save work on. Every part of the Calculator asks on every step. */
export const resultsOf = lastResult((draft: Draft) => resultsIf(draft.skipsBlanks, draft));

export function hasResults(draft: Draft): boolean {
  return Object.values(resultsOf(draft).raw).some((value) => value > 0);
}
