import { examWithId } from '../../data/catalog';
import type { Day, Fraction, PracticeTest, Section } from '../../data/types';
import { rawOf } from '../score/score';
import { reduced } from '../score/units';
import { countOf, formatOf, ofKind, sectionKey, TOTAL_ID } from '../setup/format';
import { formatOfTest, setupOf } from './records';

export type Result = {
  value: number;
  maxRaw: number;
  /** How many of the section's questions or points it stands for. */
  size: Fraction;
  /** A task's share of one total, whose value and maximum these are. */
  isShared: boolean;
  takenOn: Day;
};

/** One exam's results by section key, oldest first. */
export type Tally = Map<string, Result[]>;

export function addToTally(tally: Tally, test: PracticeTest): void {
  const [setup, format] = [setupOf(test), formatOfTest(test)];
  if (!setup || !format) return;
  for (const done of format.sections) {
    const { id, maxRaw } = done;
    const add = (section: Section, size: Fraction): void => {
      const key = sectionKey(section);
      const results = tally.get(key) ?? [];
      const value = rawOf(test.raw, id);
      results.push({ value, maxRaw, size, isShared: section !== done, takenOn: test.takenOn });
      tally.set(key, results);
    };
    add(done, [maxRaw, 1]);
    if (id !== TOTAL_ID) continue;
    const tasks = ofKind('fr', formatOf(examWithId(test.examId), { year: setup.year }).sections);
    for (const task of tasks) add(task, [maxRaw * task.maxRaw, countOf(tasks)]);
  }
}

/** From one exam's tests in date order. */
export function tallyOf(tests: readonly PracticeTest[]): Tally {
  const tally: Tally = new Map();
  for (const test of tests) addToTally(tally, test);
  return tally;
}

export function resultsFor(tally: Tally, section: Section): readonly Result[] {
  return tally.get(sectionKey(section)) ?? [];
}

export function sum([a, b]: Fraction, [c, d]: Fraction): Fraction {
  return reduced(a * d + c * b, b * d);
}

/**
 * A section's exact value, from its newest results until they add up to its size, and how many
 * that took. The oldest counts only as far as it is needed, and too few are scaled up.
 */
export function recentValue(
  results: readonly Result[],
  { maxRaw }: Section
): { value: Fraction; counted: number } {
  let earned: Fraction = [0, 1];
  let missing: Fraction = [maxRaw, 1];
  let counted = 0;
  while (missing[0] > 0) {
    const result = results.at(-1 - counted);
    if (!result) break;
    const { size } = result;
    const [used, per]: Fraction = size[0] * missing[1] < missing[0] * size[1] ? size : missing;
    earned = sum(earned, [result.value * used, result.maxRaw * per]);
    missing = sum(missing, [-used, per]);
    counted += 1;
  }
  const whole = maxRaw * missing[1];
  return { value: [earned[0] * whole, earned[1] * (whole - missing[0])], counted };
}
