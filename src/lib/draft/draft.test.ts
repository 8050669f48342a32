import * as fc from 'fast-check';
import { savedTest } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import {
  dayTaken,
  editDraft,
  fieldTextOf,
  finishTyping,
  firstSlip,
  isUnsaved,
  newDraft,
  reset,
  saveOffer,
  setValue,
  showSlip,
  stepValue,
  typeValue,
  valueOf
} from './draft';
import { DEFAULT_SETUP } from '../setup/format';

const exam = examWithId('us-history');
const dbq = exam.formats['2025-26'][4];
const filled = setValue(newDraft(exam), dbq, 4);

test('a slip keeps its text, leaves the value alone and blocks Save until the row is set again', () => {
  const slipped = finishTyping(typeValue(filled, dbq, '3.5'), dbq);
  expect([
    fieldTextOf(slipped, dbq),
    valueOf(slipped, dbq),
    firstSlip(showSlip(slipped, dbq))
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
      expect([0, 1, 2, 3, 4, 5, 6, 7]).toContain(valueOf(draft, dbq));
      expect(fieldTextOf(draft, dbq) === String(valueOf(draft, dbq))).toBe(
        draft.typed.dbq?.slip !== 'notWhole'
      );
    })
  );
});

test('"12.5" stays as typed, though "12" was over the maximum', () => {
  const typed = [...'12.5'].reduce(
    (draft, key) => typeValue(draft, dbq, (draft.typed.dbq?.text ?? '') + key),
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
  expect(firstSlip(finishTyping(showSlip(clamped, dbq), dbq))).toBeUndefined();
  expect(firstSlip(typeValue(showSlip(clamped, dbq), dbq, '8'))).toBe(dbq);
});

const editing = editDraft(
  exam,
  DEFAULT_SETUP,
  savedTest(exam.id, [9], '2027-01-04', { label: 'AB' })
);

test('a draft is saved for as long as it equals the saved test', () => {
  const saved = { ...editing, isEdit: false };
  for (const same of [
    typeValue(saved, dbq, '00'),
    { ...saved, label: ' AB ' },
    stepValue(stepValue(saved, dbq, 1), dbq, -1)
  ])
    expect([saveOffer(same), isUnsaved(same)]).toEqual(['saved', false]);
  for (const changed of [
    stepValue(saved, dbq, 1),
    typeValue(saved, dbq, '0.5'),
    { ...saved, label: 'CD' },
    { ...saved, takenOn: '2027-01-01' }
  ])
    expect([saveOffer(changed), isUnsaved(changed)]).toEqual(['either', true]);
  expect(saveOffer(reset(saved))).toBe('save');
});

test('Reset clears the values and the label, and keeps the date and the paper', () => {
  const fresh = {
    ...newDraft(exam, { year: '2025-26', paper: { questions: 20 } }),
    takenOn: '2027-01-01'
  };
  expect(reset({ ...setValue(fresh, dbq, 4), label: 'AB' })).toEqual(fresh);
});

test('in Edit, Reset clears only the values', () => {
  expect(reset(editing)).toMatchObject({
    raw: { mc: 0 },
    label: 'AB',
    takenOn: '2027-01-04',
    stored: editing.stored
  });
});

test('only a test already saved with a future day keeps one', () => {
  expect(dayTaken(filled, '2027-01-06')).toBe('2027-01-06');
  expect(dayTaken({ ...filled, takenOn: '2027-01-07' }, '2027-01-06')).toBe('2027-01-06');
  expect(dayTaken(editing, '2027-01-01')).toBe('2027-01-04');
});
