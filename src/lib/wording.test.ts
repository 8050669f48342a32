import { formatFor, testFrom, savedTest } from '../../testing/examples';
import { examWithId } from '../data/catalog';
import { briefSetupText, partsText } from './setup/setupWording';
import { planLineText } from './plan/planWording';
import { savedSetupText, savedText } from './history/historyWording';
import { closeCallText, nextScoreText, percentText, spokenValue } from './wording';

const history = formatFor('us-history');
const [choice, shortAnswer, , , dbq] = history.sections;

test.each([
  [78, '78%'],
  [77.6, '77.6%'],
  [100 / 12, '8.3%'],
  [0, '0%']
])('%d reads "%s"', (percent, text) => expect(percentText(percent)).toBe(text));

test.each([
  [57.7, '0.3 more composite points to a 4'],
  [57, '1 more composite point to a 4'],
  [58, '20 more composite points to a 5'],
  [0, '32 more composite points to a 2'],
  [78, '']
])('from %d the next score reads "%s"', (composite, text) => {
  expect(nextScoreText(history.table, composite * 10)).toBe(text);
});

test('a close call says which way it leans', () => {
  expect([579, 580, 600].map((points) => closeCallText(history.table, points))).toEqual([
    'Close call, leaning 3',
    'Close call, leaning 4',
    ''
  ]);
});

test('a worksheet counts its own points, and has no close call', () => {
  const { table } = formatFor('calculus-ab', {
    worksheet: { total: 108, cutoffs: [33, 41, 54, 67] }
  });
  expect([nextScoreText(table, 53), closeCallText(table, 53)]).toEqual([
    '1 more worksheet point to a 4',
    ''
  ]);
});

test.each([
  [{ section: choice, gain: 6 }, '+6 more correct on Multiple choice'],
  [{ section: dbq, gain: 2 }, '+2 more points on the DBQ'],
  [{ section: shortAnswer, gain: 1 }, '+1 more point on Short answer 1'],
  [
    { section: formatFor('biology', { freeResponsePoints: 34 }).sections[1], gain: 3 },
    '+3 more points on Free response'
  ],
  [{ kind: 'spread', gain: 6, parts: [{}, {}, {}] }, '+6 more points across 3 other tasks'],
  [{ kind: 'pooled', gain: 36 }, '+36 more points across the other free-response tasks']
])('plan line %#', (line, text) => expect(planLineText({ kind: 'section', ...line })).toBe(text));

test.each([
  [[34, 2, 2, 1, 4, 3], '2027-01-06', undefined, 'Saved 3 or 4 (57.6%)'],
  [[34, 2, 2, 1, 4, 3], '2027-01-04', 'AB', 'Saved 3 or 4 (57.6%) · AB · Jan 4'],
  [[44], '2027-01-06', undefined, 'Saved 1 or 2 (32%) · Free response counted as 0'],
  [[44, null, null, null, null, null], '2027-01-06', undefined, 'Saved 5 (80%, part)']
])('the toast for %j on %s', (values, day, label, text) => {
  expect(savedText('Saved', savedTest('us-history', values, day, { label }), '2027-01-06')).toBe(
    text
  );
});

test.each([
  [[1, 1, 1, 1, 1, 1], 'Whole exam'],
  [[1, null, null, null, null, null], 'Multiple choice only'],
  [[null, 1, 1, 1, 1, 1], 'Free response only'],
  [[null, null, null, null, 1, null], 'DBQ only'],
  [[1, null, null, null, 1, null], '2 of 6 sections']
])('%j is "%s"', (values, text) =>
  expect(partsText(testFrom('us-history', values).format)).toBe(text)
);

test('a saved test says how its paper differs', () => {
  const paper = {
    questions: 50,
    freeResponsePoints: 45,
    worksheet: { total: 100, cutoffs: [1, 2, 3, 4] }
  };
  expect(
    savedSetupText(savedTest('physics-1', [43, 22], '2027-01-04', { year: '2026-27', paper }))
  ).toBe('May 2027 · 50 questions · 45 free-response points · Worksheet cutoffs');
});

test('a spoken value names its unit', () => {
  expect(spokenValue(choice, 1)).toBe('1 of 55 questions');
  expect(spokenValue(dbq, 4)).toBe('4 of 7 points');
});

const worksheet = { total: 100, cutoffs: [27, 42, 58, 72] };

test.each([
  [{ freeResponsePoints: 45 }, 'Whole exam'],
  [{ questions: 50, freeResponsePoints: 45, worksheet }, '50 questions · Worksheet'],
  [{ questions: 50, leftOut: ['mc'], worksheet }, 'Free response only · Worksheet']
])('the title bar names %j as "%s"', (paper, text) => {
  expect(briefSetupText(examWithId('chemistry'), { year: '2025-26', paper })).toBe(text);
});
