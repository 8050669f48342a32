import { savedTest } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import { editDraft } from '../draft/draft';
import { DEFAULT_SETUP } from '../setup/format';
import { bareInputs, blankKind, editedTest, leavingOut, setupOf } from './records';

const older = savedTest('psychology', [50, 4, 5], '2025-04-01', { formatYear: '2024-25' });

test.each([
  ['the same ids and composite', {}, true],
  ['another composite', { composite: 54.8 }, false],
  ['other ids', { raw: { mc: 50, frq1: 4, frq2: 5 } }, false],
  ['an extra section', { raw: { ...older.raw, essay: 0 } }, false],
  ["this year's format, whatever it stored", { formatYear: '2025-26', composite: 1 }, true],
  [
    'every row left out',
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
      editDraft(examWithId(saved.examId), DEFAULT_SETUP, saved),
      saved.takenOn,
      saved.updatedAt
    );
  const later = {
    ...older,
    formatYear: '2025-26',
    mood: 'calm',
    raw: { ...older.raw, oral: 3 },
    paper: { timed: true }
  };
  expect([edit(older), edit(later)]).toEqual([older, later]);
});

test.each([
  [[44, 0, 0, 0, 0, 0], 'fr'],
  [[0, 0, 0, 0, 7, 0], 'mc'],
  [[44, null, null, null, 0, null], 'fr'],
  [[44, 0, 0, 0, 1, 0], undefined],
  [[44, null, null, null, null, null], undefined],
  [[0, null, null, null, null, null], undefined],
  [[0, 0, 0, 0, 0, 0], undefined]
])('in %j the blank kind is %s', (values, kind) => {
  expect(blankKind(savedTest('us-history', values))).toBe(kind);
});

test('leaving out the zeros makes a part of the same test', () => {
  const zeros = savedTest('us-history', [44], '2027-01-04', { label: 'AB' });
  expect(leavingOut(zeros, 'fr', 7)).toEqual({
    ...zeros,
    raw: { mc: 44 },
    paper: { leftOut: ['saq1', 'saq2', 'saq3', 'dbq', 'leq'] },
    composite: 80,
    scoreLow: 5,
    scoreHigh: 5,
    updatedAt: 7
  });
});
