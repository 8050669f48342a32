import * as fc from 'fast-check';
import { anyGoal, anyTest, anyRaw } from '../../../testing/arbitraries';
import { PLAN_CASES } from '../../../testing/cases';
import { FORMATS, formatFor, testFrom, rawFrom } from '../../../testing/examples';
import { planFor } from './plan';
import { predict } from '../score/score';
import { nextStepText } from './planWording';

const summary = (lines) =>
  lines.map(({ section, gain }) => [section?.id ?? 'other free response', gain]);
const unitWorth = ({ weight, maxRaw }) => (100 * weight) / maxRaw;
const cheapest = (open) => open.reduce((a, b) => (unitWorth(b) < unitWorth(a) ? b : a));

/** Follows a plan one point at a time. `choose` spreads a pooled line. */
function follow(raw, lines, choose = cheapest) {
  const after = { ...raw };
  for (const line of lines) {
    for (let point = 0; point < line.gain; point += 1) {
      const open = (line.sections ?? [line.section]).filter(({ id, maxRaw }) => after[id] < maxRaw);
      if (open.length === 0) throw new Error('The plan asks for more than the maximum');
      after[choose(open).id] += 1;
    }
  }
  return after;
}

/** The plain greedy rule, uncut, written apart from the one under test. */
function greedyList(format, raw, goal) {
  const EPSILON = 1e-9;
  const headroom = ({ id, maxRaw }) => maxRaw - raw[id];
  const byValue = (a, b) =>
    Math.abs(unitWorth(a) - unitWorth(b)) > EPSILON
      ? unitWorth(b) - unitWorth(a)
      : headroom(b) - headroom(a);
  let need =
    (format.table.cutoffs[`s${goal}`] + format.table.margin) / 10 - predict(format, raw).composite;
  return [...format.sections].sort(byValue).flatMap((section) => {
    const gain = Math.min(headroom(section), Math.ceil(need / unitWorth(section) - EPSILON));
    if (gain <= 0) return [];
    need -= gain * unitWorth(section);
    return [[section.id, gain]];
  });
}

test.each(PLAN_CASES)('$exam to a $goal: $why', (example) => {
  const format = formatFor(example.exam);
  const raw = rawFrom(format, example.raw);
  const { lines } = planFor(format, raw, example.goal);
  expect(summary(lines)).toEqual(example.lines);
  expect(predict(format, follow(raw, lines)).composite).toBe(example.reaches);
});

test('a goal whose cutoff plus margin is above 100 is unreachable', () => {
  const history = formatFor('us-history');
  const madeUp = {
    ...history,
    table: { ...history.table, cutoffs: { ...history.table.cutoffs, s5: 990 } }
  };
  const plan = planFor(madeUp, rawFrom(madeUp, [40, 2]), 5);
  expect(plan).toEqual({ goal: 5, status: 'unreachable', lines: [] });
  expect(nextStepText(plan)).toBe("A 5 isn't reachable from these inputs.");
});

test('a worksheet whose 5 needs every point is still within reach', () => {
  const { format, raw } = testFrom('calculus-ab', [22, 5, 5, 5, 4, 4, 4], {
    worksheet: { total: 108, cutoffs: [33, 41, 54, 108] }
  });
  expect(predict(format, follow(raw, planFor(format, raw, 5).lines)).scoreLow).toBe(5);
});

test.each([
  ['us-history', [44, null, null, null, null, null], 'For a 4, you need 47% of the rest'],
  ['macroeconomics', [60, null, null, null], "You're on track for a 4"],
  ['cs-principles', [30, null], "A 4 isn't reachable from these inputs."],
  ['cs-principles', [56, null], 'For a 4, you need 5 of 6 on the Create task']
])('part of %s has one plan on both routes', (examId, values, text) => {
  const { format, raw } = testFrom(examId, values);
  for (const route of ['fewest', 'balanced'])
    expect(nextStepText(planFor(format, raw, 4, route))).toBe(text);
});

test('the rest needs only what rounds up to a worksheet’s cutoff', () => {
  const { format, raw } = testFrom('chemistry', [26, ...Array(7).fill(null)], {
    worksheet: { total: 100, cutoffs: [27, 42, 58, 72] }
  });
  expect(nextStepText(planFor(format, raw, 5))).toBe('For a 5, you need 100% of the rest');
});

describe.each(FORMATS)('$name', (bundled) => {
  test('at most three lines reach the goal, on any whole test, however a pooled line is spread', () => {
    fc.assert(
      fc.property(
        anyTest(bundled, { isWhole: true }),
        anyGoal,
        fc.infiniteStream(fc.nat()),
        ({ format, raw }, goal, picks) => {
          const { status, lines } = planFor(format, raw, goal);
          expect(status).toBe(predict(format, raw).scoreLow >= goal ? 'onTrack' : 'needsWork');
          expect(lines.length).toBeLessThanOrEqual(3);
          for (const choose of [cheapest, (open) => open[picks.next().value % open.length]]) {
            expect(predict(format, follow(raw, lines, choose)).scoreLow).toBeGreaterThanOrEqual(
              goal
            );
          }
        }
      )
    );
  });

  test('the share of the rest that a part needs is the least whole percentage that is enough', () => {
    fc.assert(
      fc.property(anyTest(bundled), anyGoal, ({ format, raw }, goal) => {
        fc.pre(format.skipped.length > 0);
        const { table } = format;
        const earned = format.sections.reduce((sum, row) => sum + raw[row.id] * unitWorth(row), 0);
        const withRest = (percent) =>
          format.skipped.reduce((sum, { weight }) => sum + percent * weight, earned);
        const aim = (100 * (table.cutoffs[`s${goal}`] + table.margin - 0.5)) / table.top - 1e-9;
        const { status, lines } = planFor(format, raw, goal);
        expect(status).toBe(
          withRest(0) >= aim ? 'onTrack' : withRest(100) < aim ? 'unreachable' : 'needsWork'
        );
        for (const { needed, section } of lines) {
          const step = 100 / (section?.maxRaw ?? 100);
          expect([needed - 1, needed].map((steps) => withRest(steps * step) >= aim)).toEqual([
            false,
            true
          ]);
        }
      }),
      { numRuns: 60 }
    );
  });

  test('the plan is the greedy list whenever that has three lines or fewer', () => {
    const format = bundled;
    fc.assert(
      fc.property(anyRaw(format), anyGoal, (raw, goal) => {
        const greedy = greedyList(format, raw, goal);
        fc.pre(greedy.length <= 3);
        expect(summary(planFor(format, raw, goal).lines)).toEqual(greedy);
      })
    );
  });
});
