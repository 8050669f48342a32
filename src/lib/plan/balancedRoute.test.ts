import * as fc from 'fast-check';
import { anyGoal, anyTest } from '../../../testing/arbitraries';
import { BALANCED_CASES } from '../../../testing/cases';
import { FORMATS, testFrom } from '../../../testing/examples';
import { planFor } from './plan';
import { targetOn } from './planLines';
import { predict } from '../score/score';

const linesFor = (format, raw, goal, route = 'balanced') => planFor(format, raw, goal, route).lines;

function targetsOf(format, raw, goal, route) {
  const lines = linesFor(format, raw, goal, route);
  return Object.fromEntries(
    format.sections.map((section) => [section.id, targetOn(lines, section) ?? raw[section.id]])
  );
}

test.each(BALANCED_CASES)('$exam $raw to a $goal', (example) => {
  const { format, raw } = testFrom(example.exam, example.raw);
  expect(
    linesFor(format, raw, example.goal).map(({ section, gain }) => [section?.id ?? 'pooled', gain])
  ).toEqual(example.lines);
  expect(Object.values(targetsOf(format, raw, example.goal))).toEqual(example.targets);
});

describe.each(FORMATS)('$name, with any settings', (bundled) => {
  const always = (check) =>
    fc.assert(
      fc.property(anyTest(bundled, { isWhole: true }), anyGoal, ({ format, raw }, goal) => {
        fc.pre(predict(format, raw).scoreLow < goal);
        check({ format, raw, goal, targets: targetsOf(format, raw, goal) });
      }),
      { numRuns: 100 }
    );

  test('at most three lines reach the goal, and no unit of them is spare', () =>
    always(({ format, raw, goal, targets }) => {
      expect(linesFor(format, raw, goal).length).toBeLessThanOrEqual(3);
      expect(predict(format, targets).scoreLow).toBeGreaterThanOrEqual(goal);
      for (const { id, maxRaw } of format.sections.filter((row) => targets[row.id] > raw[row.id])) {
        expect(targets[id]).toBeLessThanOrEqual(maxRaw);
        expect(predict(format, { ...targets, [id]: targets[id] - 1 }).scoreLow).toBeLessThan(goal);
      }
    }));

  test("its highest asked share is never above the other route's", () =>
    always(({ format, raw, goal, targets }) => {
      const highest = (asked) =>
        Math.max(
          ...format.sections.map(({ id, maxRaw }) => (asked[id] > raw[id] ? asked[id] / maxRaw : 0))
        );
      expect(highest(targets)).toBeLessThanOrEqual(highest(targetsOf(format, raw, goal, 'fewest')));
    }));

  test('one step of its first line leaves the targets unchanged', () =>
    always(({ format, raw, goal, targets }) => {
      const { id } = linesFor(format, raw, goal)[0].section;
      expect(targetsOf(format, { ...raw, [id]: raw[id] + 1 }, goal)).toEqual(targets);
    }));
});
