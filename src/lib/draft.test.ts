import * as fc from 'fast-check';
import { savedTest } from '../../testing/papers';
import { examWithId } from '../data/catalog';
import {
  dayTaken,
  fieldTextOf,
  finishTyping,
  newDraft,
  reset,
  saveBlocker,
  setDay,
  setLabel,
  setValue,
  stepValue,
  typeValue,
  valueOf
} from './draft';

const exam = examWithId('us-history');
const dbq = exam.formats['2025-26'][4];
const filled = setValue(newDraft(exam), dbq, 4);

test('a slip keeps its text, leaves the value alone and blocks Save until the row is set again', () => {
  const slipped = finishTyping(typeValue(filled, dbq, '3.5'), dbq);
  expect([fieldTextOf(slipped, dbq), valueOf(slipped, dbq), saveBlocker(slipped)]).toEqual([
    '3.5',
    4,
    'notWhole'
  ]);
  for (const mended of [
    setValue(slipped, dbq, 4),
    stepValue(slipped, dbq, 1),
    typeValue(slipped, dbq, '3')
  ]) {
    expect(saveBlocker(mended)).toBeUndefined();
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
        saveBlocker(draft) !== 'notWhole'
      );
    })
  );
});

test('a saved draft stays saved until a value really changes', () => {
  const saved = { ...filled, phase: 'saved' };
  expect(typeValue(saved, dbq, '04').phase).toBe('saved');
  expect(setLabel(saved, ' ').phase).toBe('saved');
  expect(setValue(saved, dbq, 4).phase).toBe('saved');
  for (const changed of [
    stepValue(saved, dbq, 1),
    setLabel(saved, 'AB'),
    setDay(saved, '2027-01-01')
  ]) {
    expect(changed.phase).toBe('unsaved');
  }
});

test('Reset clears the values and the label, and keeps the date', () => {
  const { paper } = reset(setDay(setLabel(filled, 'AB'), '2027-01-01'));
  expect(paper).toEqual({ ...newDraft(exam).paper, takenOn: '2027-01-01' });
});

test('only a test already saved with a future day keeps one', () => {
  expect(dayTaken(filled, '2027-01-06')).toBe('2027-01-06');
  expect(dayTaken(setDay(filled, '2027-01-07'), '2027-01-06')).toBe('2027-01-06');
  expect(dayTaken(newDraft(exam, savedTest(exam.id, [9], '2030-01-01')), '2027-01-06')).toBe(
    '2030-01-01'
  );
});
