import { formatFor } from '../../testing/examples';
import { settingsText, setupText } from './setup/setupWording';
import { planLineText } from './plan/planWording';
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

test('a spoken value names its unit', () => {
  expect(spokenValue(choice, 1)).toBe('1 of 55 questions');
  expect(spokenValue(dbq, 4)).toBe('4 of 7 points');
});

test('the title bar names what is set, and the sheet gives every number', () => {
  const setup = {
    year: '2026-27',
    questions: 25,
    freeResponsePoints: 45,
    worksheet: { total: 100, multipleChoice: 60, cutoffs: [27, 42, 58, 72] }
  };
  expect([setupText({ year: '2025-26' }), setupText(setup), settingsText(setup)]).toEqual([
    '',
    'May 2027 · 25 questions · One total · Worksheet',
    '25 questions · One total of 45 · 100 worksheet points (60 for multiple choice): a 2 from 27, a 3 from 42, a 4 from 58, a 5 from 72'
  ]);
});
