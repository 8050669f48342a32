import { DEFAULT_YEAR } from '../../data/builders';
import { examWithId } from '../../data/catalog';
import type { Format, PracticeTest, Section, Setup } from '../../data/types';
import { startOfItsDay } from '../dates';
import { oncePer } from '../memo';
import { predict, rawOf } from '../score/score';
import { commonUnits, worthOf } from '../score/units';
import { canTotal, formatOf, publishedCount, yearsOf } from '../setup/format';
import { tidied } from '../setup/setup';

type Rebuilt = { setup?: Setup; format?: Format };

/**
 * A record holds no maxima, so one from a year that is not bundled counts as having the default
 * year's sections only if its ids match and its inputs still give its stored composite.
 */
function rebuild(test: PracticeTest): Rebuilt {
  const exam = examWithId(test.examId);
  const year = yearsOf(exam).find((known) => known === test.formatYear);
  const setup = tidied(exam, { ...test.paper, year: year ?? DEFAULT_YEAR });
  if (setup.freeResponsePoints && !canTotal(exam, setup.year)) return {};
  const format = formatOf(exam, setup, test.paper?.leftOut);
  if (year && !test.paper) return { setup, format };

  const { sections } = format;
  const fits =
    sections.length > 0 &&
    sections.every(({ id, maxRaw }) => id in test.raw && rawOf(test.raw, id) <= maxRaw) &&
    (year !== undefined ||
      (Object.keys(test.raw).length === sections.length &&
        predict(format, test.raw).composite === test.composite));
  return fits ? { setup, format } : {};
}

const rebuilt = oncePer<PracticeTest, Rebuilt>();

/** Undefined, like its format, for a test that this release cannot rebuild. */
export function setupOf(test: PracticeTest): Setup | undefined {
  return rebuilt(test, () => rebuild(test)).setup;
}

export function formatOfTest(test: PracticeTest): Format | undefined {
  return rebuilt(test, () => rebuild(test)).format;
}

export function hasSkipped({ paper }: PracticeTest): boolean {
  return Boolean(paper?.leftOut?.length);
}

/** A section was skipped, or the questions or the one total are at most half the published number. */
export function isPart(test: PracticeTest): boolean {
  if (hasSkipped(test)) return true;
  const setup = test.paper && setupOf(test);
  if (!setup) return false;
  const isShort = (kind: Section['kind'], count: number = Infinity): boolean =>
    2 * count <= publishedCount(examWithId(test.examId), setup.year, kind);
  return isShort('mc', setup.questions) || isShort('fr', setup.freeResponsePoints);
}

/** The sections at 0, if they are worth a quarter of the exam: then they were likely not done. */
export function likelyBlanks(test: PracticeTest): Section[] {
  const sections = formatOfTest(test)?.sections ?? [];
  const zeros = sections.filter(({ id }) => rawOf(test.raw, id) === 0);
  const units = commonUnits(zeros);
  return zeros.length < sections.length && 4 * worthOf(units.sections) >= units.fullWorth
    ? zeros
    : [];
}

/** Of the tests first saved on the newest such day, the one written last, as by a correction. */
export function lastSaved(tests: readonly PracticeTest[]): PracticeTest | undefined {
  const since = startOfItsDay(
    tests.reduce((newest, { createdAt }) => Math.max(newest, createdAt), 0)
  );
  let last: PracticeTest | undefined;
  for (const test of tests)
    if (test.createdAt >= since && test.updatedAt >= (last?.updatedAt ?? 0)) last = test;
  return last;
}

/** The inputs of a test whose format is not known, and so neither are its maxima. */
export function bareInputs(test: PracticeTest): { name: string; value: string }[] {
  const { sections } = formatOf(examWithId(test.examId));
  return Object.entries(test.raw).map(([id, value]) => ({
    name: sections.find((section) => section.id === id)?.name ?? id.toUpperCase(),
    value: `${value}`
  }));
}
