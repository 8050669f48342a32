import * as fc from 'fast-check';
import { anyTest } from '../../testing/arbitraries';
import { closeCalculator, openCalculator } from '../../testing/calculator';
import { FORMATS } from '../../testing/examples';
import storage from '../../testing/memoryStorage';
import { install, restart } from '../../testing/restart';
import { examWithId } from '../data/catalog';
import { resultsOf } from '../lib/draft/draft';
import { droppedText } from '../lib/draft/draftWording';
import { predict } from '../lib/score/score';
import { formFor } from '../lib/setup/setupForm';
import { eraseAllData, loadAllData } from './allData';
import { hasUnsavedWork, lastTestWithSettings } from './drafts';
import { resetDraft } from './saving';

const YEAR = '2025-26';
const worksheet = { total: 108, cutoffs: [33, 41, 54, 67] };
const calculus = (editedId) => openCalculator('calculus-ab', editedId);
const stored = () => storage.parsed('tests');
const setDay = (day) =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, day, 12).getTime());

beforeEach(() => install());
afterEach(() => {
  closeCalculator();
  jest.restoreAllMocks();
});

test('an unsaved draft is reopened; a saved or erased one is not', async () => {
  calculus().enter({ mc: 40 });
  expect(calculus().values()[0]).toBe(40);
  await calculus().save();
  expect(calculus().values()[0]).toBeNull();
  calculus().enter({ mc: 41 });
  closeCalculator();
  await eraseAllData();
  expect(calculus().values()[0]).toBeNull();
});

test('a part is completed in Edit, which leaves the draft alone', async () => {
  await calculus().enter({ mc: 33 }).set({ skipsBlanks: true, label: 'AB' }).save();
  const [{ id, createdAt }] = stored();
  calculus().enter({ mc: 7 });
  const tasks = { frq1: 1, frq2: 2, frq3: 3, frq4: 4, frq5: 5, frq6: 0 };
  await calculus(id).enter(tasks).set({ label: '' }).update();
  expect(stored()).toMatchObject([{ id, createdAt, raw: { mc: 33, ...tasks } }]);
  expect([stored()[0].paper, stored()[0].label, calculus().values()[0]]).toEqual([
    undefined,
    undefined,
    7
  ]);
});

test('an edit names the results that another year would drop', async () => {
  const first = openCalculator('statistics');
  const task = first.sections()[1];
  await first.enter({ mc: 20, [task.id]: 3 }).save();
  const edit = openCalculator('statistics', stored()[0].id);
  expect(droppedText(edit.store.getState())).toBe('');
  expect(droppedText(edit.setUp({ year: '2026-27' }).store.getState())).toContain(task.name);
});

test('results outlast a change of year, leaving and changing back', () => {
  const first = openCalculator('statistics');
  first.enter({ [first.sections()[1].id]: 3 });
  expect(first.setUp({ year: '2026-27' }).values()[1]).toBeNull();
  expect(openCalculator('statistics').setUp({ year: YEAR }).values()[1]).toBe(3);
});

test('one total is the sum of what the tasks count', () => {
  expect(
    calculus().enter({ frq1: 3, frq2: 34, frq3: 2 }).setUp({ isOneTotal: true }).values()
  ).toEqual([null, 14]);
});

test('one total and a worksheet keep their numbers while switched off', () => {
  const setup = { year: YEAR, freeResponsePoints: 45, worksheet };
  const calculator = calculus().setUp(formFor(setup)).enter({ fr: 31 });
  expect(calculator.setUp({ isOneTotal: false, hasWorksheet: false }).setup()).toEqual({
    year: YEAR
  });
  calculator.setUp({ isOneTotal: true, hasWorksheet: true });
  expect([calculator.setup(), calculator.values()]).toEqual([setup, [null, 31]]);
});

test('a worksheet’s own weighting decides its points', () => {
  const biology = openCalculator('biology')
    .setUp(
      formFor({
        year: YEAR,
        questions: 119,
        freeResponsePoints: 40,
        worksheet: { ...worksheet, total: 150 }
      })
    )
    .enter({ mc: 95, fr: 14 });
  expect([
    biology.points(),
    biology.setUp({ texts: { worksheetMultipleChoice: '90' } }).points()
  ]).toEqual([86, 93]);
});

test('the next test of the day takes the last one’s settings as corrected; a later one is offered them', async () => {
  setDay(6);
  await calculus()
    .setUp(formFor({ year: YEAR, worksheet }))
    .enter({ mc: 30 })
    .set({ skipsBlanks: true })
    .save();
  expect([calculus().setup().worksheet, calculus().store.getState().skipsBlanks]).toEqual([
    worksheet,
    true
  ]);
  await calculus(stored()[0].id)
    .setUp({ texts: { cutoff5: '68' } })
    .update();
  expect(calculus().setup().worksheet.cutoffs[3]).toBe(68);
  setDay(7);
  expect([calculus().setup(), calculus().store.getState().skipsBlanks]).toEqual([
    { year: YEAR },
    false
  ]);
  await calculus().enter({ mc: 31 }).save();
  expect(lastTestWithSettings(examWithId('calculus-ab')).paper.worksheet.cutoffs[3]).toBe(68);
});

test('a change after Save is a test of its own once the Calculator was left', async () => {
  setDay(6);
  const first = calculus().enter({ mc: 30 }).set({ label: 'Ana' });
  await first.save();
  first.enter({ frq1: 1 });
  setDay(9);
  const later = calculus();
  expect([later.offer(), later.store.getState().label]).toEqual(['save', '']);
  await later.save();
  expect(stored()).toMatchObject([
    { takenOn: '2027-01-06', raw: { frq1: 0 } },
    { takenOn: '2027-01-09', raw: { frq1: 1 } }
  ]);
});

test('an emptied draft is dated today again, and keeps a setup that no test has', () => {
  const { store } = calculus()
    .enter({ mc: 40 })
    .setUp({ texts: { questions: '50' } })
    .set({ takenOn: '2026-12-01' });
  resetDraft(store);
  expect([calculus().store.getState().takenOn, calculus().setup().questions]).toEqual([null, 50]);
});

test('a question count that was put back stays so', async () => {
  await calculus().enter({ mc: 30 }).save();
  const quiz = calculus()
    .setUp({ texts: { questions: '20' } })
    .enter({ mc: 15 });
  await quiz.save();
  resetDraft(quiz.store);
  quiz.setUp({ texts: { questions: '45' } });
  expect(calculus().setup()).toEqual({ year: YEAR });
});

test('work is unsaved while any draft has results, or the one on show has a date', async () => {
  const calculator = calculus().enter({ mc: 40 });
  expect(hasUnsavedWork()).toBe(true);
  await calculator.save();
  expect(hasUnsavedWork()).toBe(false);
  resetDraft(calculator.store);
  calculator.set({ takenOn: '2026-12-01' });
  expect(hasUnsavedWork()).toBe(true);
  closeCalculator();
  expect(hasUnsavedWork()).toBe(false);
});

test.each(FORMATS)('any test of $name reopens in Edit with its setup and score', (bundled) =>
  fc.assert(
    fc.asyncProperty(anyTest(bundled), async ({ setup, format, raw }) => {
      fc.pre(Object.values(raw).some(Boolean));
      closeCalculator();
      install();
      await openCalculator(bundled.exam.id)
        .setUp(formFor(setup))
        .enter(raw)
        .set({ skipsBlanks: true })
        .save();
      closeCalculator();
      restart();
      await loadAllData();
      const [saved] = stored();
      const edit = openCalculator(bundled.exam.id, saved.id);
      expect([edit.setup(), resultsOf(edit.store.getState()).raw, saved.raw]).toEqual([
        setup,
        raw,
        raw
      ]);
      expect(saved).toMatchObject({ ...predict(format, raw), formatYear: setup.year });
    }),
    { numRuns: 20 }
  )
);
