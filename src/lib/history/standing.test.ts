import * as fc from 'fast-check';
import { anyGoal, anyRaw, anyTest } from '../../../testing/arbitraries';
import { savedTest } from '../../../testing/examples';
import { STANDING_CASES } from '../../../testing/standingCases';
import { EXAMS, examWithId } from '../../data/catalog';
import { planFor } from '../plan/plan';
import { targetOn } from '../plan/planLines';
import { predict } from '../score/score';
import { formatOf, yearsOf } from '../setup/format';
import { scoreText } from '../wording';
import { inDateOrder } from './history';
import { editedTest, newTest } from './recording';
import { formatOfTest, isPart } from './records';
import { formatOfStanding, sectionToTry, standingOf, standingsOf } from './standing';

test.each(STANDING_CASES)('$exam: $why', ({ exam, tests, values, composite, score, tryNext }) => {
  const standing = standingOf(
    tests.map((test) =>
      savedTest(exam, test.values, undefined, { year: test.year, paper: test.settings })
    )
  );
  const { sections } = formatOf(examWithId(exam), { year: standing.test.formatYear });
  expect({
    values: sections.map(({ id }) => standing.raw[id] ?? null),
    composite: standing.composite,
    score: scoreText(standing),
    tryNext: sectionToTry(standing)?.id
  }).toEqual({ values, composite, score, tryNext });
});

test('a whole test stands as it was stored, whatever today’s cutoffs say', () => {
  const stored = { composite: 77.6, scoreLow: 2, scoreHigh: 3 };
  expect(standingOf([savedTest('biology', [30], undefined, stored)])).toMatchObject(stored);
});

test('a test of an older format adds nothing, and stands by itself when there is nothing else', () => {
  const older = savedTest('psychology', [70, null, null], undefined, {
    formatYear: '2023-24',
    composite: 70
  });
  expect(standingOf([older])).toMatchObject({ composite: 70 });
  expect(standingOf([older, savedTest('psychology', [null, 3, null])]).raw).toEqual({ aaq: 3 });
});

test('exactly half a question rounds up', () => {
  // 45 of the older 50 questions count: 35 × 45 ÷ 50 is 31.5, but 35 ÷ 50 × 45 falls short in floating point.
  const quiz = (correct, questions) =>
    savedTest('us-history', [correct, null, null, null, null, null], undefined, {
      paper: { questions }
    });
  expect(standingOf([quiz(35, 50), quiz(0, 10)]).raw).toEqual({ mc: 32 });
});

/** The values after following a plan. A pooled line is spent on its tasks in turn. */
function followed({ lines }, format, raw) {
  const [first] = lines;
  const after = { ...raw };
  for (const { id, maxRaw } of format.skipped)
    after[id] = first?.section ? first.needed : Math.ceil(((first?.needed ?? 0) * maxRaw) / 100);
  for (const section of format.sections)
    after[section.id] = targetOn(lines, section) ?? raw[section.id];
  for (let { gain, sections } of lines.filter(({ kind }) => kind === 'pooled'))
    for (const { id, maxRaw } of sections) {
      const spent = Math.min(gain, maxRaw - after[id]);
      after[id] += spent;
      gain -= spent;
    }
  return after;
}

describe.each(EXAMS)('over any season of $name', (exam) => {
  const years = yearsOf(exam);
  const anySitting = fc.oneof(...years.map((year) => anyTest({ exam, year })));
  const anySittings = fc.array(anySitting, { minLength: 1, maxLength: 12, size: 'max' });
  const saved = (sittings) =>
    sittings.map((sitting, index) =>
      newTest(`${index}`, exam.id, { ...sitting, takenOn: '2027-02-01' }, index)
    );
  const anySeason = anySittings.map(saved);
  const holds = (...args) => fc.assert(fc.property(...args), { numRuns: 40 });

  test('a whole latest test is the standing', () => {
    const anyWhole = anySitting.filter((sitting) => !isPart(saved([sitting])[0]));
    holds(anySittings, anyWhole, (earlier, whole) => {
      const standing = standingOf(saved([...earlier, whole]));
      expect(standing).toMatchObject({ raw: whole.raw, ...predict(whole.format, whole.raw) });
      expect(formatOfStanding(standing)).toEqual(whole.format);
    });
  });

  test('a whole test cut into parts, saved in any order, gives that test’s score', () => {
    const anyCut = fc.constantFrom(...years).chain((year) => {
      const format = formatOf(exam, { year });
      return fc.tuple(
        fc.constant({ year }),
        anyRaw(format),
        fc.tuple(...format.sections.map(() => fc.nat(7)))
      );
    });
    holds(anySittings, anyCut, (earlier, [setup, raw, turns]) => {
      const whole = formatOf(exam, setup);
      const parts = [...new Set(turns)].sort().map((turn) => {
        const skipped = whole.sections
          .filter((_, index) => turns[index] !== turn)
          .map(({ id }) => id);
        return { setup, raw, format: formatOf(exam, setup, skipped) };
      });
      expect(standingOf(saved([...earlier, ...parts]))).toMatchObject({
        raw,
        ...predict(whole, raw)
      });
    });
  });

  test('raising any result never lowers it', () => {
    holds(anySittings, (sittings) => {
      const before = standingOf(saved(sittings));
      sittings.forEach((sitting, index) => {
        for (const { id, maxRaw } of sitting.format.sections) {
          const raw = { ...sitting.raw, [id]: Math.min(maxRaw, sitting.raw[id] + 1) };
          const after = standingOf(saved(sittings.with(index, { ...sitting, raw })));
          expect(after.composite >= before.composite && after.scoreLow >= before.scoreLow).toBe(
            true
          );
        }
      });
    });
  });

  test('its plan reaches the goal, unless a perfect rest could not', () => {
    holds(anySeason, anyGoal, fc.constantFrom('fewest', 'balanced'), (season, goal, route) => {
      for (const standing of standingsOf(season)) {
        const { combined, test, raw } = standing;
        const format = formatOfStanding(standing);
        const whole = combined ? formatOf(exam, { year: test.formatYear }) : formatOfTest(test);
        const plan = planFor(format, raw, goal, route);
        const isReachable = plan.status !== 'unreachable';
        const after = followed(
          isReachable ? plan : { lines: [{ kind: 'rest', needed: 100 }] },
          format,
          raw
        );
        expect(predict(whole, after).scoreLow >= goal).toBe(isReachable);
        expect(
          whole.sections.filter(({ id, maxRaw }) => !(after[id] >= 0 && after[id] <= maxRaw))
        ).toEqual([]);
      }
    });
  });

  test('the one pass equals working each point out afresh', () => {
    holds(anySeason, (season) => {
      expect(standingsOf(season)).toEqual(
        season.map((_, index) => standingOf(season.slice(0, index + 1)))
      );
    });
  });

  test('it follows an edit, a change of date and a delete', () => {
    const figures = (tests) => standingsOf(tests).map(({ raw, composite }) => ({ raw, composite }));
    holds(anySittings, anySitting, fc.nat(), (sittings, other, pick) => {
      const index = pick % sittings.length;
      const season = saved(sittings);
      // Worked out once before the change, so that anything remembered would show.
      expect(figures(season)).toHaveLength(season.length);
      const rest = sittings.toSpliced(index, 1);
      const edited = (sitting, takenOn) =>
        inDateOrder(season.with(index, editedTest(season[index], { ...sitting, takenOn }, 99)));
      expect(figures(edited(other, '2027-02-01'))).toEqual(
        figures(saved(sittings.with(index, other)))
      );
      expect(figures(edited(sittings[index], '2027-01-01'))).toEqual(
        figures(saved([sittings[index], ...rest]))
      );
      expect(figures(season.toSpliced(index, 1))).toEqual(figures(saved(rest)));
    });
  });
});
