import { DEFAULT_YEAR } from '../../data/builders';
import { examWithId } from '../../data/catalog';
import type {
  Format,
  Fraction,
  PracticeTest,
  Prediction,
  RawScores,
  Section
} from '../../data/types';
import { predict } from '../score/score';
import { roundedHalfUp } from '../score/units';
import { formatOf } from '../setup/format';
import { formatOfTest, isPart, setupOf } from './records';
import { addToTally, recentValue, resultsFor, sum, tallyOf, type Tally } from './tally';

/** Where a student's tests of one exam put them. It is scored and planned for like any test. */
export type Standing = Prediction & {
  /** The latest of those tests. */
  test: PracticeTest;
  /** The format that results were put together in. Without it, the standing is `test` as stored. */
  combined?: Format;
  raw: RawScores;
};

export function byItself(test: PracticeTest): Standing {
  const { raw, composite, scoreLow, scoreHigh } = test;
  return { test, raw, composite, scoreLow, scoreHigh };
}

/** `tally` holds every result up to and including the part's. */
function afterPart(test: PracticeTest, tally: Tally): Standing {
  const exam = examWithId(test.examId);
  const setup = { year: setupOf(test)?.year ?? DEFAULT_YEAR };
  const raw: Record<string, number> = {};
  const untried: string[] = [];
  // Rounding the running sum, and not each task, keeps the points of one total.
  const sums: Record<Section['kind'], Fraction> = { mc: [0, 1], fr: [0, 1] };
  for (const section of formatOf(exam, setup).sections) {
    const { id, kind } = section;
    const results = resultsFor(tally, section);
    if (results.length === 0) {
      untried.push(id);
      continue;
    }
    const before = sums[kind];
    sums[kind] = sum(before, recentValue(results, section).value);
    raw[id] = roundedHalfUp(...sums[kind]) - roundedHalfUp(...before);
  }
  const combined = formatOf(exam, setup, untried);
  return combined.sections.length > 0
    ? { test, combined, raw, ...predict(combined, raw) }
    : byItself(test);
}

/** From one exam's tests in date order, the standing after the last. */
export function standingOf(tests: readonly PracticeTest[]): Standing | undefined {
  const test = tests.at(-1);
  return test && (isPart(test) ? afterPart(test, tallyOf(tests)) : byItself(test));
}

/** From one exam's tests in date order, the standing after each, in one pass. */
export function standingsOf(tests: readonly PracticeTest[]): Standing[] {
  if (!tests.some(isPart)) return tests.map(byItself);
  const tally: Tally = new Map();
  return tests.map((test) => {
    addToTally(tally, test);
    return isPart(test) ? afterPart(test, tally) : byItself(test);
  });
}

/** Undefined for a test that this release cannot rebuild. */
export function formatOfStanding({ combined, test }: Standing): Format | undefined {
  return combined ?? formatOfTest(test);
}

export function untriedOf({ combined }: Standing): readonly Section[] {
  return combined?.skipped ?? [];
}

/** The heaviest section with no result yet, and the first among equals. */
export function sectionToTry(standing: Standing): Section | undefined {
  return [...untriedOf(standing)].sort((a, b) => b.weight - a.weight)[0];
}
