import { savedTest } from '../../../testing/examples';
import { standingOf } from './standing';
import { sectionTrends, trendText } from './trends';

const trendsOf = (...tests) =>
  Object.fromEntries(
    sectionTrends(tests, standingOf(tests)).map((trend) => [
      trend.section.id,
      trend.results.length > 0 ? [trend.value, trendText(trend)] : []
    ])
  );
const dbqOnly = (points) => savedTest('us-history', [null, null, null, null, points, null]);

test("each section shows its last three results, parts included, in the exam's order", () => {
  const trends = trendsOf(
    savedTest('us-history', [30, 1, 1, 1, 2, 2]),
    ...[1, 2, 3, 4].map(dbqOnly),
    savedTest('us-history', [35, 2, 2, 2, 5, 3])
  );
  expect(Object.keys(trends)).toEqual(['mc', 'saq1', 'saq2', 'saq3', 'dbq', 'leq']);
  expect(trends).toMatchObject({ mc: [35, '30 → 35 of 55'], dbq: [5, '3 → 4 → 5 of 7'] });
});

test('every result that counts is shown, so the value can be checked by hand', () => {
  const quiz = (correct) =>
    savedTest('us-history', [correct, null, null, null, null, null], undefined, {
      paper: { questions: 15 }
    });
  expect(trendsOf(...[1, 6, 9, 10, 11].map(quiz)).mc).toEqual([
    34,
    '6 of 15 → 9 of 15 → 10 of 15 → 11 of 15'
  ]);
});

test('one total is a section of a whole test, and a result for each task once parts are combined', () => {
  const total = savedTest('biology', [38, 21], undefined, { paper: { freeResponsePoints: 34 } });
  expect(trendsOf(total)).toEqual({ mc: [38, '38 of 60'], fr: [21, '21 of 34'] });
  const part = savedTest('biology', [40, null, null, null, null, null, null]);
  expect(trendsOf(total, part).frq1).toEqual([6, '21 of 34 in total']);
});

test('tasks that only share an id stay apart', () => {
  expect(
    trendsOf(
      savedTest('statistics', [30, 3]),
      savedTest('statistics', [21, 7, null, null, null], '2027-01-05', { year: '2026-27' })
    )
  ).toEqual({
    mc: [21, '30 of 40 → 21 of 42'],
    frq1: [7, '7 of 10'],
    frq2: [],
    frq3: [],
    frq4: []
  });
});

test('a test of an older format has no known maxima, and so no place in a trend', () => {
  expect(
    trendsOf(savedTest('biology', [30], '2024-01-01', { formatYear: '2023-24', composite: 1 }))
  ).toEqual({});
});
