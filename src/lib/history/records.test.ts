import { savedTest } from '../../../testing/examples';
import { editedTest } from './recording';
import { bareInputs, formatOfTest, isPart, likelyBlanks, setupOf } from './records';

const older = savedTest('psychology', [50, 4, 5], '2025-04-01', { formatYear: '2024-25' });

test.each([
  ['the same ids and composite', {}, true],
  ['another composite', { composite: 54.8 }, false],
  ['other ids', { raw: { mc: 50, frq1: 4, frq2: 5 } }, false],
  ['an extra section', { raw: { ...older.raw, essay: 0 } }, false],
  ["this year's format, whatever it stored", { formatYear: '2025-26', composite: 1 }, true],
  [
    'every section skipped',
    { formatYear: '2025-26', paper: { leftOut: ['mc', 'aaq', 'ebq'] } },
    false
  ],
  ['more correct than it had questions', { formatYear: '2025-26', paper: { questions: 20 } }, false]
])('a test with %s', (_, changes, fits) => {
  expect(setupOf({ ...older, ...changes }) !== undefined).toBe(fits);
});

test("an older format's inputs show without today's maxima", () => {
  expect(bareInputs({ ...older, raw: { mc: 90, frq1: 4 } })).toEqual([
    { name: 'Multiple choice', value: '90' },
    { name: 'FRQ1', value: '4' }
  ]);
});

test('an edit keeps an older year, and the fields and sections that this release does not know', () => {
  const edit = (saved) =>
    editedTest(
      saved,
      { ...saved, setup: setupOf(saved), format: formatOfTest(saved) },
      saved.updatedAt
    );
  const later = {
    ...older,
    formatYear: '2025-26',
    mood: 'calm',
    raw: { ...older.raw, oral: 3 },
    paper: { timed: true }
  };
  const withWorksheet = savedTest('psychology', [50, 4, 5], '2027-01-04', {
    paper: { worksheet: { total: 100, cutoffs: [27, 42, 58, 72], source: '2014' } }
  });
  expect([older, later, withWorksheet].map(edit)).toEqual([older, later, withWorksheet]);
});

test.each([
  [[44, 1, 1, 1, 0, 1], ['dbq']],
  [
    [44, 0, 0, 1, 1, 0],
    ['saq1', 'saq2', 'leq']
  ],
  [[44, null, null, null, 0, null], ['dbq']],
  [[44, 0, 0, 0, 1, 1], []],
  [[0, null, null, null, null, null], []]
])('in %j the zeros that were likely not done are %j', (values, ids) => {
  expect(likelyBlanks(savedTest('us-history', values)).map(({ id }) => id)).toEqual(ids);
});

test.each([
  [{ questions: 22 }, true],
  [{ questions: 23 }, false],
  [{ freeResponsePoints: 27 }, true],
  [{ freeResponsePoints: 28 }, false]
])('whether Calculus with %j is a part', (paper, expected) => {
  expect(isPart(savedTest('calculus-ab', [20, 5], '2027-01-04', { paper }))).toBe(expected);
});
