import * as fc from 'fast-check';
import { anyGoal, anyRaw } from '../../testing/arbitraries';
import { PLAN_CASES } from '../../testing/cases';
import { FORMATS, formatFor, rawFrom } from '../../testing/papers';
import { planFor } from './plan';
import { predict } from './score';
import { planStatusText } from './wording';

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
  expect(plan).toEqual({ status: 'unreachable', lines: [] });
  expect(planStatusText(plan.status, 5)).toBe("A 5 isn't reachable from these inputs.");
});

describe.each(FORMATS)('$name', (format) => {
  test('at most three lines reach the goal, however a pooled line is spread', () => {
    fc.assert(
      fc.property(anyRaw(format), anyGoal, fc.infiniteStream(fc.nat()), (raw, goal, picks) => {
        const { status, lines } = planFor(format, raw, goal);
        expect(status).toBe(predict(format, raw).scoreLow >= goal ? 'onTrack' : 'needsWork');
        expect(lines.length).toBeLessThanOrEqual(3);
        for (const choose of [cheapest, (open) => open[picks.next().value % open.length]]) {
          expect(predict(format, follow(raw, lines, choose)).scoreLow).toBeGreaterThanOrEqual(goal);
        }
      })
    );
  });

  test('the plan is the greedy list whenever that has three lines or fewer', () => {
    fc.assert(
      fc.property(anyRaw(format), anyGoal, (raw, goal) => {
        const greedy = greedyList(format, raw, goal);
        fc.pre(greedy.length <= 3);
        expect(summary(planFor(format, raw, goal).lines)).toEqual(greedy);
      })
    );
  });
});
