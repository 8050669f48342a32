import type { Exam, FormatYear, Setup, Worksheet } from '../../data/types';
import { parseWholeNumber } from '../typing';
import { canTotal, formatOf, ofKind, publishedCount } from './format';
import { SETUP_LIMITS, tidied } from './setup';

export const WORKSHEET_NUMBERS = [
  'worksheetTotal',
  'worksheetMultipleChoice',
  'cutoff2',
  'cutoff3',
  'cutoff4',
  'cutoff5'
] as const;

export type NumberName = keyof typeof SETUP_LIMITS | (typeof WORKSHEET_NUMBERS)[number];

/** A setup as the user gave it. A setting keeps its numbers while it is switched off. */
export type SetupForm = {
  year: FormatYear;
  isOneTotal: boolean;
  hasWorksheet: boolean;
  /** A count that was never typed follows the year. */
  texts: Partial<Record<NumberName, string>>;
};

export function formFor({ year, questions, freeResponsePoints, worksheet }: Setup): SetupForm {
  const [cutoff2, cutoff3, cutoff4, cutoff5] = worksheet?.cutoffs.map(String) ?? [];
  return {
    year,
    isOneTotal: freeResponsePoints !== undefined,
    hasWorksheet: worksheet !== undefined,
    texts: {
      questions: questions?.toString(),
      freeResponsePoints: freeResponsePoints?.toString(),
      worksheetTotal: worksheet?.total.toString(),
      worksheetMultipleChoice: worksheet?.multipleChoice?.toString(),
      ...{ cutoff2, cutoff3, cutoff4, cutoff5 }
    }
  };
}

export function textOf(exam: Exam, { year, texts }: SetupForm, name: NumberName): string {
  const kind = name === 'questions' ? 'mc' : name === 'freeResponsePoints' && 'fr';
  return texts[name] ?? (kind ? `${publishedCount(exam, year, kind)}` : '');
}

/** How much of the worksheet's top is multiple choice at today's weights. Empty without a top. */
export function usualMultipleChoice(exam: Exam, { year, texts }: SetupForm): string {
  const total = parseWholeNumber(texts.worksheetTotal ?? '');
  const [section] = ofKind('mc', formatOf(exam, { year }).sections);
  return total && section ? `${Math.round(10 * total * section.weight) / 10}` : '';
}

/** The numbers that the form shows, in order. */
export function askedNumbers(exam: Exam, form: SetupForm): NumberName[] {
  return [
    'questions',
    ...(form.isOneTotal && canTotal(exam, form.year) ? (['freeResponsePoints'] as const) : []),
    ...(form.hasWorksheet ? WORKSHEET_NUMBERS : [])
  ];
}

type Reading = { setup: Setup; errors: Partial<Record<NumberName, string>> };

/** The setup that the form's good settings describe, and what is wrong with the others. */
export function readForm(exam: Exam, form: SetupForm): Reading {
  const errors: Reading['errors'] = {};
  const asked = askedNumbers(exam, form);
  const read = (name: NumberName, check: (value: number) => string | false): number | undefined => {
    if (!asked.includes(name)) return undefined;
    const text = textOf(exam, form, name).trim();
    const value = parseWholeNumber(text);
    if (text === '' && name === 'worksheetMultipleChoice') return undefined;
    const error =
      text === '' ? 'Enter a number' : value === null ? 'Enter a whole number' : check(value);
    if (error) errors[name] = error;
    return error || value === null ? undefined : value;
  };
  const within =
    ([least, most]: readonly [number, number]) =>
    (value: number) =>
      (value < least || value > most) && `Must be from ${least} to ${most}`;

  const total = read('worksheetTotal', within(SETUP_LIMITS.worksheetTotal));
  const top = total ?? SETUP_LIMITS.worksheetTotal[1];
  // Each cutoff is held against the last good one, so that a bad one hides no other.
  let floor = { value: 0, reason: '' };
  const [s2, s3, s4, s5] = ([2, 3, 4, 5] as const).map((score) => {
    const cutoff = read(`cutoff${score}`, (value) =>
      total && value > total
        ? `Can't be above the top composite, ${total}`
        : value <= floor.value && `Must be above ${floor.value}${floor.reason}`
    );
    if (cutoff) floor = { value: cutoff, reason: `, the cutoff for a ${score}` };
    return cutoff;
  });
  const multipleChoice = read('worksheetMultipleChoice', within([1, top - 1]));
  const worksheet: Worksheet | undefined =
    total && s2 && s3 && s4 && s5
      ? { total, multipleChoice, cutoffs: [s2, s3, s4, s5] }
      : undefined;
  const questions = read('questions', within(SETUP_LIMITS.questions));
  const freeResponsePoints = read('freeResponsePoints', within(SETUP_LIMITS.freeResponsePoints));
  return {
    setup: tidied(exam, { year: form.year, questions, freeResponsePoints, worksheet }),
    errors
  };
}
