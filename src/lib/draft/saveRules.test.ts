import { savedTest } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import { DEFAULT_SETUP } from '../setup/format';
import { editDraft, newDraft, reset } from './draft';
import { setValue, stepValue, typeValue } from './entering';
import { dayTaken, saveOffer } from './saveRules';

const exam = examWithId('us-history');
const dbq = exam.formats['2025-26'][4];
const editing = editDraft(
  exam,
  DEFAULT_SETUP,
  savedTest(exam.id, [9], '2027-01-04', { label: 'AB' })
);
const saved = { ...editing, tie: { ...editing.tie, kind: 'saved' } };

test.each([
  ['the same number typed again', typeValue(saved, dbq, '00'), 'saved'],
  ['spaces round the label', { ...saved, label: ' AB ' }, 'saved'],
  ['a step up and back', stepValue(stepValue(saved, dbq, 1), dbq, -1), 'saved'],
  ['another result', stepValue(saved, dbq, 1), 'new'],
  ['another label', { ...saved, label: 'CD' }, 'new'],
  ['no label', { ...saved, label: '' }, 'update'],
  ['another date', { ...saved, takenOn: '2027-01-01' }, 'update'],
  ['Reset', reset(saved), 'save']
])('the main button after Save and %s', (_, draft, offer) => expect(saveOffer(draft)).toBe(offer));

test('Reset clears the values and the label, and keeps the date, the setup and skipping', () => {
  const fresh = {
    ...newDraft(exam, { year: '2025-26', questions: 20 }, true),
    takenOn: '2027-01-01'
  };
  expect(reset({ ...setValue(fresh, dbq, 4), label: 'AB' })).toEqual(fresh);
});

test('in Edit, Reset clears only the values', () => {
  expect(reset(editing)).toEqual({ ...editing, entries: {} });
});

test('only a test already saved with a future day keeps one', () => {
  expect(dayTaken({ ...saved, takenOn: '2027-01-07' }, 'new', '2027-01-06')).toBe('2027-01-06');
  expect(dayTaken(editing, 'update', '2027-01-01')).toBe('2027-01-04');
});
