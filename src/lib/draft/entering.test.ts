import * as fc from 'fast-check';
import { examWithId } from '../../data/catalog';
import { newDraft, onShow, reset, valueOf } from './draft';
import { blanksSwitchText, blanksText, slipText } from './draftWording';
import {
  entryOf,
  fieldTextOf,
  finishTyping,
  firstSlip,
  setValue,
  showSlip,
  slipOf,
  stepValue,
  typeValue
} from './entering';

const exam = examWithId('us-history');
const dbq = exam.formats['2025-26'][4];
const empty = newDraft(exam, { year: '2025-26' });
const filled = setValue(empty, dbq, 4);

test('a step down enters 0, a fresh one makes that blank, and a held one stops at it', () => {
  const zero = stepValue(empty, dbq, -1);
  expect(
    [
      zero,
      stepValue(zero, dbq, -1),
      stepValue(zero, dbq, -1, true),
      typeValue(filled, dbq, ' ')
    ].map((draft) => valueOf(draft, dbq))
  ).toEqual([0, undefined, 0, undefined]);
});

test('the strip says how blanks count, and what skipping them gives', () => {
  const withZeros = (sections) =>
    sections.reduce((draft, section) => setValue(draft, section, 0), empty);
  const drafts = [
    empty,
    filled,
    { ...filled, skipsBlanks: true },
    withZeros(exam.formats['2025-26'].slice(1)),
    withZeros(exam.formats['2025-26'])
  ];
  expect(drafts.map((draft) => [blanksText(draft), blanksSwitchText(draft)])).toEqual([
    ['Only did a part? Rows may stay blank', ''],
    ['5 blank rows count as 0', 'Skip them → 3 or 4'],
    ['5 blank rows skipped', 'Count as 0'],
    ['1 blank row counts as 0', 'Skip it → 1'],
    ['This test is complete', '']
  ]);
});

test('a slip keeps its text, leaves the value alone and blocks Save until the row is set again', () => {
  const slipped = finishTyping(typeValue(filled, dbq, '3.5'), dbq);
  expect([
    fieldTextOf(slipped, dbq),
    valueOf(slipped, dbq),
    firstSlip(showSlip(slipped, dbq, 0))
  ]).toEqual(['3.5', 4, dbq]);
  for (const mended of [
    setValue(slipped, dbq, 4),
    stepValue(slipped, dbq, 1),
    typeValue(slipped, dbq, '3')
  ]) {
    expect(firstSlip(mended)).toBeUndefined();
  }
});

test('after any inputs, the value is in range and its field agrees with it or shows a slip', () => {
  const anyInput = fc.oneof(
    fc.integer({ min: -3, max: 12 }).map((value) => (draft) => setValue(draft, dbq, value)),
    fc.constantFrom(-1, 1).map((step) => (draft) => stepValue(draft, dbq, step)),
    fc.stringMatching(/^[0-9 ./-]{0,3}$/).map((text) => (draft) => typeValue(draft, dbq, text)),
    fc.constant(reset)
  );
  fc.assert(
    fc.property(fc.array(anyInput), (inputs) => {
      const draft = finishTyping(
        inputs.reduce((state, input) => input(state), filled),
        dbq
      );
      expect([undefined, 0, 1, 2, 3, 4, 5, 6, 7]).toContain(valueOf(draft, dbq));
      expect(fieldTextOf(draft, dbq) === String(valueOf(draft, dbq) ?? '')).toBe(
        slipOf(draft, dbq) !== 'notWhole'
      );
    })
  );
});

test('"12.5" stays as typed, though "12" was over the maximum', () => {
  const typed = [...'12.5'].reduce(
    (draft, key) => typeValue(draft, dbq, (entryOf(draft, dbq)?.text ?? '') + key),
    filled
  );
  expect(fieldTextOf(finishTyping(typed, dbq), dbq)).toBe('12.5');
});

test('a number over the maximum counts as it, and stands once it has been shown', () => {
  const clamped = finishTyping(typeValue(filled, dbq, '99'), dbq);
  expect([fieldTextOf(clamped, dbq), valueOf(clamped, dbq), firstSlip(clamped)]).toEqual([
    '7',
    7,
    dbq
  ]);
  expect(firstSlip(finishTyping(showSlip(clamped, dbq, 0), dbq))).toBeUndefined();
  expect(firstSlip(typeValue(showSlip(clamped, dbq, 0), dbq, '8'))).toBe(dbq);
});

test('the second half of a double tap does not accept a number over the maximum', () => {
  const shown = showSlip(typeValue(filled, dbq, '99'), dbq, 1000);
  expect([slipText(shown, dbq), firstSlip(shown, 1200), firstSlip(shown, 2000)]).toEqual([
    'Not saved yet. Counts as the maximum, 7',
    dbq,
    undefined
  ]);
});

test('more correct than a quiz’s count says how to change the count', () => {
  const quiz = newDraft(exam, { year: '2025-26', questions: 25 });
  const [choice] = onShow(quiz).sections;
  expect(slipText(typeValue(quiz, choice, '40'), choice)).toBe(
    'Counts as the maximum, 25. Tap / 25 to change that'
  );
});
