import * as fc from 'fast-check';
import { anySetup } from '../../../testing/arbitraries';
import { FORMATS } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import { canTotal, DEFAULT_SETUP } from './format';
import { formFor, readForm } from './setupForm';

const exam = examWithId('calculus-ab');
const WORKSHEET = {
  worksheetTotal: '108',
  cutoff2: '33',
  cutoff3: '41',
  cutoff4: '54',
  cutoff5: '67'
};
const ordinary = formFor(DEFAULT_SETUP);

const read = (texts) =>
  readForm(exam, {
    ...ordinary,
    isOneTotal: true,
    hasWorksheet: true,
    texts: { ...ordinary.texts, ...WORKSHEET, ...texts }
  });

test('numbers are read as people type them, and a default is not stored', () => {
  expect(read({ questions: ' 045 ', cutoff2: '٣٣' }).setup).toEqual({
    year: '2025-26',
    freeResponsePoints: 54,
    worksheet: { total: 108, cutoffs: [33, 41, 54, 67] }
  });
});

test.each([
  ['questions', '4', 'Must be from 5 to 150'],
  ['questions', '151', 'Must be from 5 to 150'],
  ['freeResponsePoints', '0', 'Must be from 1 to 200'],
  ['worksheetTotal', '301', 'Must be from 20 to 300'],
  ['worksheetTotal', ' ', 'Enter a number'],
  ['worksheetMultipleChoice', '108', 'Must be from 1 to 107'],
  ['cutoff2', '0', 'Must be above 0'],
  ['cutoff3', '33', 'Must be above 33, the cutoff for a 2'],
  ['cutoff4', '54.5', 'Enter a whole number'],
  ['cutoff5', '109', "Can't be above the top composite, 108"]
])('%s of "%s" gets "%s", and nothing else is blamed', (name, text, error) => {
  expect(read({ [name]: text }).errors).toEqual({ [name]: error });
});

test('every bad cutoff is flagged at once', () => {
  const { errors } = read({ cutoff3: '30', cutoff4: '31', cutoff5: '200' });
  expect(Object.keys(errors)).toEqual(['cutoff3', 'cutoff4', 'cutoff5']);
});

test('a setting that is switched off is not read', () => {
  expect(readForm(exam, { ...ordinary, texts: { freeResponsePoints: 'x', ...WORKSHEET } })).toEqual(
    { setup: DEFAULT_SETUP, errors: {} }
  );
});

test('one total is offered only for several tasks whose points are worth the same', () => {
  expect(
    FORMATS.filter((format) => !canTotal(format.exam, format.year)).map(({ name }) => name)
  ).toEqual(
    [
      'Statistics',
      'Computer Science Principles',
      'US Government',
      'Comparative Government',
      'US History',
      'European History',
      'World History'
    ].map((name) => `${name} 2025-26`)
  );
});

test.each(FORMATS)('the sheet gives back any settings of $name unchanged', (bundled) => {
  fc.assert(
    fc.property(anySetup(bundled), (setup) => {
      expect(readForm(bundled.exam, formFor(setup)).setup).toEqual(setup);
    }),
    { numRuns: 50 }
  );
});
