import { savedTest } from '../../testing/papers';
import { examWithId } from '../data/catalog';
import { fitsFormat, savedInputs } from './records';

const exam = examWithId('psychology');
const older = savedTest(exam.id, [50, 4, 5], '2025-04-01', { formatYear: '2024-25' });

test.each([
  ['the same ids and composite', {}, true],
  ['another composite', { composite: 54.8 }, false],
  ['other ids', { raw: { mc: 50, frq1: 4, frq2: 5 } }, false],
  ['an extra section', { raw: { ...older.raw, essay: 0 } }, false],
  ["this year's format, whatever it stored", { formatYear: '2025-26', composite: 1 }, true]
])('a test with %s', (_, changes, fits) => {
  expect(fitsFormat({ ...older, ...changes }, exam)).toBe(fits);
});

test("an older format's inputs show without today's maxima", () => {
  expect(savedInputs({ ...older, raw: { mc: 90, frq1: 4 } }, exam)).toEqual([
    { name: 'Multiple choice', value: '90' },
    { name: 'FRQ1', value: '4' }
  ]);
});
