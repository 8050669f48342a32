import { savedTest } from '../../../testing/examples';
import { classDaysOf } from './classDays';
import { historyOf } from './history';
import {
  classDayText,
  foundText,
  partText,
  progressSummaryText,
  savedSetupText,
  savedText,
  tryNextText
} from './historyWording';
import { standingOf } from './standing';

const TODAY = '2027-01-04';
const history = (values, changes) => savedTest('us-history', values, TODAY, changes);
const dbq = (points, label) => history([null, null, null, null, points, null], { label });
const classful = [...'ABCDEFGH'].map((label, points) => dbq(points, label));

test.each([
  [[null, null, null, null, 7, null], 'DBQ 7 / 7'],
  [[42, 2, null, null, null, null], 'Multiple choice 42 / 55, Short answer 1: 2 / 3'],
  [[42, 2, 2, 1, null, null], 'Multiple choice 42 / 55, 3 tasks 5 / 9']
])('the part %j reads "%s"', (values, text) => expect(partText(history(values))).toBe(text));

test('a part’s toast gives the standing, or in a class its own estimate', () => {
  const [mock, part] = [history([25, 1, 1, 1, 2, 2]), dbq(5)];
  const toast = (...tests) => savedText('Saved', tests.at(-1), tests, TODAY);
  expect(toast(part)).toBe('Saved DBQ 5 / 7 · Your standing is now 4 (71.4%)');
  expect(toast(mock, part)).toBe('Saved DBQ 5 / 7 · Your standing is now 2 or 3 (47.7%)');
  expect(toast(mock, ...classful, part)).toBe('Saved DBQ 5 / 7 · Estimated 4 (71.4%)');
  expect(toast(part, mock)).toBe('Saved 2 (37%)');
});

test('the next step names the heaviest untried section', () => {
  expect(tryNextText(standingOf([history([40, null, null, null, null, null])]))).toBe(
    'Try the DBQ next'
  );
  expect(tryNextText(standingOf([history([40])]))).toBe('');
});

test('a score by worksheet says so, until it is combined with a part', () => {
  const worksheet = { total: 130, cutoffs: [30, 50, 60, 70] };
  const scored = history([38, 2, 2, 1, 4, 3], { paper: { worksheet } });
  expect(progressSummaryText(historyOf([scored, dbq(2)]))).toBe(
    'Best: 5 (60.5%) by worksheet · Latest: 3 (53.4%)'
  );
  expect(savedSetupText(scored)).toBe(
    '79 of 130 worksheet points: a 2 from 30, a 3 from 50, a 4 from 60, a 5 from 70'
  );
});

test('a latest above the best says what it assumes', () => {
  const tests = [
    savedTest('statistics', [28, 3, 3, 2, 2, 3, 2]),
    savedTest('statistics', [null, 9, null, null, null], TODAY, { year: '2026-27' })
  ];
  expect(progressSummaryText(historyOf(tests))).toBe(
    'Best: 4 (65.6%) · Latest: 5 (79.5%) if the rest goes as well'
  );
});

test('a class day counts those clear of a close call', () => {
  expect(classDayText(classDaysOf(classful)[0], 4, TODAY)).toBe('Jan 4: 3 of 8 on track for a 4');
});

test.each([
  [0, '0 of 8 saved tests · No label matches that.'],
  [2, '2 of 8 saved tests · A · B'],
  [5, '5 of 8 saved tests · A · B · C · and more']
])('a filter that finds %i', (count, text) =>
  expect(foundText(classful.slice(0, count), 8)).toBe(text)
);
