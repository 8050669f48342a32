import * as fc from 'fast-check';
import { anySetup } from '../../../testing/arbitraries';
import { FORMATS } from '../../../testing/examples';
import { examWithId } from '../../data/catalog';
import { canTotal, DEFAULT_SETUP } from './format';
import { formFor, readForm, withOneTotal } from './setupForm';
import { setupText } from './setupWording';

const exam = examWithId('calculus-ab');
const WORKSHEET = {
  worksheetTotal: '108',
  cutoff2: '33',
  cutoff3: '41',
  cutoff4: '54',
  cutoff5: '67'
};
const ordinary = formFor(exam, DEFAULT_SETUP);

const read = (texts) =>
  readForm(exam, {
    ...ordinary,
    isOneTotal: true,
    hasWorksheet: true,
    texts: { ...ordinary.texts, ...WORKSHEET, ...texts }
  });

test('numbers are read as people type them, and a default is not stored', () => {
  expect(read({ questions: ' 045 ', cutoff2: '٣٣' }).setup.paper).toEqual({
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
  ['cutoff2', '0', 'Must be above 0'],
  ['cutoff3', '33', 'Must be above 33, the cutoff for a 2'],
  ['cutoff4', '54.5', 'Enter a whole number'],
  ['cutoff5', '109', "Can't be above the top composite, 108"]
])('%s of "%s" gets "%s", and nothing else is blamed', (name, text, error) => {
  expect(read({ [name]: text })).toEqual({ errors: { [name]: error } });
});

test('nothing ticked is refused, and a hidden number is not read', () => {
  const texts = { ...ordinary.texts, questions: 'x' };
  expect(readForm(exam, { ...ordinary, texts, isOneTotal: true, leftOut: ['mc', 'fr'] })).toEqual({
    errors: { parts: 'Tick at least one part' }
  });
});

test('one total is left out only if every task was', () => {
  const tasks = ['frq1', 'frq2', 'frq3', 'frq4', 'frq5', 'frq6'];
  const totalled = withOneTotal(exam, { ...ordinary, leftOut: tasks }, true);
  expect(totalled.leftOut).toEqual(['fr']);
  expect(withOneTotal(exam, totalled, false).leftOut).toEqual(tasks);
  expect(withOneTotal(exam, { ...ordinary, leftOut: ['frq1'] }, true).leftOut).toEqual([]);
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
      expect(readForm(bundled.exam, formFor(bundled.exam, setup)).setup).toEqual(setup);
    }),
    { numRuns: 50 }
  );
});

test('a question count outlasts leaving multiple choice out, and a bad one out of sight is dropped', () => {
  const chemistry = examWithId('chemistry');
  const form = {
    ...formFor(chemistry, { year: '2025-26', paper: { questions: 50 } }),
    leftOut: ['mc']
  };
  const { setup } = readForm(chemistry, form);
  expect(setupText(chemistry, setup)).toBe('Free response only');
  expect(readForm(chemistry, { ...formFor(chemistry, setup), leftOut: [] }).setup.paper).toEqual({
    questions: 50
  });
  const blank = { ...form, texts: { ...form.texts, questions: '' } };
  expect(readForm(chemistry, blank).setup.paper).toEqual({ leftOut: ['mc'] });
});

test('one total of some tasks is out of their points, and unticking it brings the part back', () => {
  const calculus = examWithId('calculus-ab');
  const paper = { leftOut: ['frq3', 'frq4', 'frq5', 'frq6'] };
  const form = formFor(calculus, { year: '2025-26', paper });
  const totalled = withOneTotal(calculus, form, true);
  expect(readForm(calculus, totalled).setup.paper).toEqual({ freeResponsePoints: 18 });
  expect(withOneTotal(calculus, totalled, false)).toEqual(form);
});
