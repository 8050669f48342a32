import { savedTest } from '../../../testing/examples';
import { sectionTrends, trendText } from './trends';

const trendsOf = (...tests) =>
  Object.fromEntries(sectionTrends(tests).map((trend) => [trend.id, trendText(trend)]));
const dbqOnly = (points) => savedTest('us-history', [null, null, null, null, points, null]);

test("each section shows its last three results, parts included, in the exam's order", () => {
  const trends = trendsOf(
    savedTest('us-history', [30, 1, 1, 1, 2, 2]),
    ...[1, 2, 3, 4].map(dbqOnly),
    savedTest('us-history', [35, 2, 2, 2, 5, 3])
  );
  expect(Object.keys(trends)).toEqual(['mc', 'saq1', 'saq2', 'saq3', 'dbq', 'leq']);
  expect(trends).toMatchObject({ mc: '30 → 35 of 55', dbq: '3 → 4 → 5 of 7' });
});

test('other maxima give percentages, and tasks that only share an id stay apart', () => {
  expect(
    trendsOf(
      savedTest('statistics', [30, 3]),
      savedTest('statistics', [21, 7], '2027-01-05', { year: '2026-27' })
    )
  ).toMatchObject({
    mc: '75% → 50%',
    frq1: '7 of 10',
    'frq1-2025-26': '3 of 4'
  });
});

test('a test of an older format has no known maxima, and so no place in a trend', () => {
  expect(
    trendsOf(savedTest('biology', [30], '2024-01-01', { formatYear: '2023-24', composite: 1 }))
  ).toEqual({});
});
