import { DEFAULT_YEAR } from '../data/builders';
import type { Exam, PracticeTest } from '../data/types';
import { dayOf } from './dates';
import { dayTaken, type Draft } from './draft';
import { formatOf } from './format';
import { predict, rawOf } from './score';

/** The fields of a saved test that the Calculator sets. */
export type TestResult = Omit<PracticeTest, 'id' | 'examId' | 'formatYear' | 'createdAt'>;

export function resultOf(draft: Draft, now: number): TestResult {
  const { raw, label } = draft.paper;
  return {
    takenOn: dayTaken(draft, dayOf(now)),
    label: label.trim() || undefined,
    raw,
    ...predict(draft.format, raw),
    updatedAt: now
  };
}

export function newTest(exam: Exam, result: TestResult, id: string): PracticeTest {
  return {
    id,
    examId: exam.id,
    ...result,
    formatYear: DEFAULT_YEAR,
    createdAt: result.updatedAt
  };
}

/** Fields and sections that this release does not know stay in the record. */
export function editedTest(test: PracticeTest, result: TestResult): PracticeTest {
  return { ...test, ...result, raw: { ...test.raw, ...result.raw } };
}

/**
 * A record holds no maxima, so one from another format year counts as having today's sections
 * only if its ids match and its inputs still give its stored composite.
 */
export function fitsFormat(test: PracticeTest, exam: Exam): boolean {
  if (test.formatYear === DEFAULT_YEAR) return true;
  return (
    Object.keys(test.raw).length === formatOf(exam).sections.length &&
    formatOf(exam).sections.every(
      ({ id, maxRaw }) => id in test.raw && rawOf(test.raw, id) <= maxRaw
    ) &&
    predict(formatOf(exam), test.raw).composite === test.composite
  );
}

/** The inputs as saved. Today's maxima are shown only where they are known to have applied. */
export function savedInputs(test: PracticeTest, exam: Exam): { name: string; value: string }[] {
  if (fitsFormat(test, exam)) {
    return formatOf(exam).sections.map(({ id, name, maxRaw }) => ({
      name,
      value: `${rawOf(test.raw, id)} / ${maxRaw}`
    }));
  }
  return Object.entries(test.raw).map(([id, value]) => ({
    name: formatOf(exam).sections.find((section) => section.id === id)?.name ?? id.toUpperCase(),
    value: `${value}`
  }));
}
