import type { Exam, FormatYear, Section, Setup, Worksheet } from '../../data/types';
import { countOf, ofKind, publishedCount, sectionsOf } from './format';
import { SETUP_LIMITS, stillLeftOut, tidied } from './setup';
import { parseWholeNumber } from '../typing';

export const WORKSHEET_NUMBERS = [
  'worksheetTotal',
  'cutoff2',
  'cutoff3',
  'cutoff4',
  'cutoff5'
] as const;

export type NumberName = keyof typeof SETUP_LIMITS | (typeof WORKSHEET_NUMBERS)[number];

/** The "This paper" sheet, with its numbers as typed. */
export type SetupForm = {
  year: FormatYear;
  leftOut: readonly string[];
  isOneTotal: boolean;
  /** The tasks that were left out when one total was ticked, for a change of mind. */
  undoneTasks?: readonly string[];
  hasWorksheet: boolean;
  texts: Record<NumberName, string>;
};

type FormErrors = Partial<Record<NumberName | 'parts', string>>;

export function formFor(exam: Exam, { year, paper }: Setup): SetupForm {
  const [s2 = '', s3 = '', s4 = '', s5 = ''] = paper.worksheet?.cutoffs.map(String) ?? [];
  return {
    year,
    leftOut: paper.leftOut ?? [],
    isOneTotal: paper.freeResponsePoints !== undefined,
    hasWorksheet: paper.worksheet !== undefined,
    texts: {
      questions: `${paper.questions ?? publishedCount(exam, year, 'mc')}`,
      freeResponsePoints: `${paper.freeResponsePoints ?? publishedCount(exam, year, 'fr')}`,
      worksheetTotal: `${paper.worksheet?.total ?? ''}`,
      cutoff2: s2,
      cutoff3: s3,
      cutoff4: s4,
      cutoff5: s5
    }
  };
}

/** The rows to tick. Their maxima are not the typed ones, which may not be numbers yet. */
export function partsOf(exam: Exam, { year, isOneTotal }: SetupForm): readonly Section[] {
  return sectionsOf(exam, { year, paper: isOneTotal ? { freeResponsePoints: 1 } : {} });
}

/** One total of only some tasks is out of their points, so that the others do not count as zeros. */
export function withOneTotal(exam: Exam, form: SetupForm, isOneTotal: boolean): SetupForm {
  const changed = { ...form, isOneTotal, undoneTasks: undefined };
  const leftOut = stillLeftOut(partsOf(exam, form), form.leftOut, partsOf(exam, changed));
  const tasks = ofKind('fr', sectionsOf(exam, { year: form.year, paper: {} }));
  const withPointsOf = (done: readonly Section[]): SetupForm['texts'] => ({
    ...form.texts,
    freeResponsePoints: `${countOf(done)}`
  });
  if (form.undoneTasks) {
    const restored = [...new Set([...leftOut, ...form.undoneTasks])];
    return { ...changed, leftOut: restored, texts: withPointsOf(tasks) };
  }

  const undoneTasks = tasks.map(({ id }) => id).filter((id) => form.leftOut.includes(id));
  const done = tasks.filter(({ id }) => !undoneTasks.includes(id));
  return undoneTasks.length > 0 && done.length > 0
    ? { ...changed, leftOut, undoneTasks, texts: withPointsOf(done) }
    : { ...changed, leftOut };
}

/** The numbers that the form shows, in order. */
export function askedNumbers({ leftOut, isOneTotal, hasWorksheet }: SetupForm): NumberName[] {
  return [
    ...(leftOut.includes('mc') ? [] : (['questions'] as const)),
    ...(isOneTotal ? (['freeResponsePoints'] as const) : []),
    ...(hasWorksheet ? WORKSHEET_NUMBERS : [])
  ];
}

/** The paper that the form describes, or else what is wrong with it. */
export function readForm(exam: Exam, form: SetupForm): { setup?: Setup; errors: FormErrors } {
  const errors: FormErrors = {};
  const read = (name: NumberName, check: (value: number) => string | false): number => {
    const text = form.texts[name];
    const value = parseWholeNumber(text);
    const error =
      text.trim() === ''
        ? 'Enter a number'
        : value === null
          ? 'Enter a whole number'
          : check(value);
    if (error) errors[name] = error;
    // Nothing compares as above or below NaN, so a bad number puts no blame on its neighbours.
    return error || value === null ? NaN : value;
  };
  const readLimited = (name: keyof typeof SETUP_LIMITS): number => {
    const [least, most] = SETUP_LIMITS[name];
    return read(
      name,
      (value) => (value < least || value > most) && `Must be from ${least} to ${most}`
    );
  };
  const readWorksheet = (): Worksheet => {
    const total = readLimited('worksheetTotal');
    const above = (score: 2 | 3 | 4 | 5, lower: number): number =>
      read(`cutoff${score}`, (value) => {
        if (value > total) return `Can't be above the top composite, ${total}`;
        return (
          value <= lower &&
          `Must be above ${lower}${score > 2 ? `, the cutoff for a ${score - 1}` : ''}`
        );
      });
    const s2 = above(2, 0);
    const s3 = above(3, s2);
    const s4 = above(4, s3);
    return { total, cutoffs: [s2, s3, s4, above(5, s4)] };
  };

  if (partsOf(exam, form).every(({ id }) => form.leftOut.includes(id)))
    errors.parts = 'Tick at least one part';
  const paper = {
    leftOut: form.leftOut,
    questions: readLimited('questions'),
    freeResponsePoints: form.isOneTotal ? readLimited('freeResponsePoints') : undefined,
    worksheet: form.hasWorksheet ? readWorksheet() : undefined
  };
  // A count out of sight is kept for when its row comes back, but cannot hold up Done.
  if (!askedNumbers(form).includes('questions')) delete errors.questions;
  return Object.keys(errors).length > 0
    ? { errors }
    : { errors, setup: tidied(exam, { year: form.year, paper }) };
}
