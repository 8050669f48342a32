import { formatFor } from '../../testing/papers';
import {
  closeCallText,
  nextScoreText,
  percentText,
  planLineText,
  savedText,
  spokenValue
} from './wording';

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
  expect(nextScoreText(history.table, composite)).toBe(text);
});

test('a close call says which way it leans', () => {
  const close = { scoreLow: 3, scoreHigh: 4 };
  expect(closeCallText(history.table, { ...close, composite: 57.9 })).toBe('Close call, leaning 3');
  expect(closeCallText(history.table, { ...close, composite: 58 })).toBe('Close call, leaning 4');
  expect(closeCallText(history.table, { scoreLow: 4, scoreHigh: 4, composite: 60 })).toBe('');
});

test.each([
  [{ section: choice, gain: 6 }, '+6 more correct on Multiple choice'],
  [{ section: dbq, gain: 2 }, '+2 more points on the DBQ'],
  [{ section: shortAnswer, gain: 1 }, '+1 more point on Short answer 1'],
  [{ kind: 'pooled', gain: 36 }, '+36 more points across the other free-response tasks']
])('plan line %#', (line, text) => expect(planLineText({ kind: 'section', ...line })).toBe(text));

test('the toast names the score and any label', () => {
  const result = { composite: 57.6, scoreLow: 3, scoreHigh: 4 };
  expect(savedText(result)).toBe('Saved 3 or 4 (57.6%)');
  expect(savedText({ ...result, label: 'AB' })).toBe('Saved 3 or 4 (57.6%) · AB');
});

test('a spoken value names its unit', () => {
  expect(spokenValue(choice, 1)).toBe('1 of 55 questions');
  expect(spokenValue(dbq, 4)).toBe('4 of 7 points');
});
