import * as fc from 'fast-check';
import { anyTest } from '../../../testing/arbitraries';
import { FORMATS, rawFrom } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import { changeSetup, setupInYear } from './changeSetup';
import { firstSlip, newDraft, setValue, typeValue } from './draft';
import { yearsOf } from '../setup/format';
import { inYear } from '../setup/setup';

function filled(examId, values) {
  const draft = newDraft(examWithId(examId));
  return { ...draft, raw: rawFrom(draft.format, values) };
}

const onPaper = (draft, paper) => changeSetup(draft, { year: draft.setup.year, paper });
const toYear = (draft, year) => changeSetup(draft, setupInYear(draft, year));
const values = ({ raw }) => Object.values(raw);

test('a value above a new maximum is treated like a typed one, and comes back with the old maximum', () => {
  const lowered = toYear(filled('calculus-ab', [44, 5]), '2026-27');
  expect(values(lowered).slice(0, 2)).toEqual([42, 5]);
  expect(firstSlip(lowered).id).toBe('mc');
  const restored = toYear(lowered, '2025-26');
  expect([restored.raw.mc, firstSlip(restored)]).toEqual([44, undefined]);
});

test('43 typed before the count is set to 50 is 43 of 50', () => {
  const draft = filled('physics-1', []);
  const recounted = onPaper(typeValue(draft, draft.format.sections[0], '43'), { questions: 50 });
  expect([recounted.raw.mc, firstSlip(recounted)]).toEqual([43, undefined]);
});

test('a slip outlasts a change of paper', () => {
  const draft = filled('physics-1', []);
  const slipped = typeValue(draft, draft.format.sections[0], '3.5');
  expect(onPaper(slipped, { questions: 50 }).typed.mc).toEqual({ text: '3.5', slip: 'notWhole' });
});

test("Statistics' new tasks start at 0, and a change of mind loses nothing", () => {
  const revised = toYear(filled('statistics', [30, 3, 3, 3, 3, 3, 2]), '2026-27');
  expect(values(revised)).toEqual([30, 0, 0, 0, 0]);
  expect(values(toYear(revised, '2025-26'))).toEqual([30, 3, 3, 3, 3, 3, 2]);
});

test('one total starts from the sum, and the tasks return only while they add up to it', () => {
  const totalled = onPaper(filled('physics-1', [30, 5, 6, 7, 4]), { freeResponsePoints: 40 });
  expect(totalled.raw).toEqual({ mc: 30, fr: 22 });
  expect(values(onPaper(totalled, {}))).toEqual([30, 5, 6, 7, 4]);
  expect(values(onPaper(setValue(totalled, totalled.format.sections[1], 23), {}))).toEqual([
    30, 0, 0, 0, 0
  ]);
});

test('a row left out keeps its value for when it is ticked again', () => {
  const part = onPaper(filled('cs-principles', [50, 4]), { leftOut: ['create'] });
  expect(part.raw).toEqual({ mc: 50 });
  expect(onPaper(part, {}).raw).toEqual({ mc: 50, create: 4 });
});

test.each([
  [
    { leftOut: ['frq1', 'frq2', 'frq3', 'frq4'] },
    { leftOut: ['frq1', 'frq2', 'frq3', 'frq4', 'frq5', 'frq6'] }
  ],
  [{ leftOut: ['mc', 'frq1'] }, { leftOut: ['mc'] }],
  [{ questions: 40, freeResponsePoints: 30 }, {}]
])('May 2027 Statistics with %j is %j in 2025–26', (paper, expected) => {
  expect(inYear(examWithId('statistics'), { year: '2026-27', paper }, '2025-26').paper).toEqual(
    expected
  );
});

test('one total starts from the sum of tasks that were left out meanwhile', () => {
  const leftOut = ['frq1', 'frq2', 'frq3', 'frq4'];
  const part = onPaper(filled('physics-1', [30, 5, 6, 7, 4]), { leftOut });
  const totalled = onPaper(part, { freeResponsePoints: 40 });
  expect(totalled.raw).toEqual({ mc: 30, fr: 22 });
  expect(values(onPaper(totalled, {}))).toEqual([30, 5, 6, 7, 4]);
});

test.each(FORMATS.filter(({ exam }) => yearsOf(exam).length > 1))(
  '$name: a look at the other year and back changes neither the paper nor its marks',
  (bundled) => {
    const { exam } = bundled;
    fc.assert(
      fc.property(anyTest(bundled), ({ setup, raw }) => {
        const draft = { ...newDraft(exam, setup), raw };
        for (const year of yearsOf(exam)) {
          const back = toYear(toYear(draft, year), setup.year);
          expect([back.setup, back.raw]).toEqual([setup, raw]);
        }
      })
    );
  }
);

test.each([
  ['calculus-ab', '2025-26', { questions: 42 }],
  ['statistics', '2026-27', { freeResponsePoints: 40 }],
  ['statistics', '2026-27', { leftOut: ['frq3', 'frq4'] }]
])('%s of %s with %j outlasts a year that has no such setting', (examId, year, paper) => {
  const blank = newDraft(examWithId(examId), { year, paper });
  const draft = { ...blank, raw: rawFrom(blank.format, [30, 5]) };
  const back = toYear(toYear(draft, year === '2025-26' ? '2026-27' : '2025-26'), year);
  expect([back.setup.paper, back.raw]).toEqual([paper, draft.raw]);
});
