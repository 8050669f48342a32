import { EXAMS } from '../data/catalog';
import { searchExams, shelveExams } from './search';

const idsFor = (text) => searchExams(EXAMS, text).map(({ id }) => id);

test.each([
  ['APUSH', 'us-history'],
  ['ap ush', 'us-history'],
  ['U.S. History', 'us-history'],
  ['  AP®  Bío ', 'biology'],
  ['apbio', 'biology'],
  ['A.P. Bio', 'biology'],
  ['e&m', 'physics-c-em'],
  ['em', 'physics-c-em'],
  ['E and M', 'physics-c-em'],
  ['physics c: electricity & magnetism', 'physics-c-em'],
  ['physics1', 'physics-1'],
  ['AP ES', 'environmental-science'],
  ['pre-calc', 'precalculus'],
  ['AP Comparative Government and Politics', 'comparative-government'],
  ['AP United States Government and Politics', 'us-government'],
  ['Advanced Placement United States History', 'us-history'],
  ['AP Physics 1: Algebra-Based', 'physics-1'],
  ['AP Physics 2: Algebra-Based', 'physics-2'],
  ['Physics I', 'physics-1'],
  ['physics ii', 'physics-2'],
  ['AP English Literature & Composition', 'english-literature'],
  ['apush exam', 'us-history'],
  ['apush 2027', 'us-history'],
  ['apush practice test 1', 'us-history'],
  ['physics one', 'physics-1'],
  ['physics 2 practice test 1', 'physics-2'],
  ['apush ex', 'us-history'],
  ['the AP bio practice test', 'biology'],
  ['eng lit', 'english-literature'],
  ['AP U.S. Government & Politics', 'us-government'],
  ['AP World History: Modern', 'world-history'],
  ['English Language and Composition', 'english-language']
])('"%s" finds %s first', (text, id) => expect(idsFor(text)[0]).toBe(id));

test.each(EXAMS)('$name is first by its name, and by each nickname that is its alone', (exam) => {
  const own = exam.nicknames.filter((name) => name !== 'econ');
  for (const text of [exam.name, ...own]) {
    expect(idsFor(text)[0]).toBe(exam.id);
    expect(idsFor(`AP ${text.toUpperCase()}`)[0]).toBe(exam.id);
  }
});

test.each([
  ['calc', ['calculus-ab', 'calculus-bc', 'precalculus']],
  ['econ', ['macroeconomics', 'microeconomics']],
  ['gov', ['us-government', 'comparative-government']],
  ['physics', ['physics-1', 'physics-2', 'physics-c-mechanics', 'physics-c-em']],
  ['social sciences', EXAMS.filter(({ group }) => group === 'Social Sciences').map(({ id }) => id)],
  ...[
    'computer science a',
    'AP CSA',
    'apcsa',
    'AP Comp Sci A exam',
    'art history',
    'physics b',
    'spanish language',
    'AP Spanish Literature and Culture',
    'african american studies',
    'music theory',
    'seminar',
    'research'
  ].map((text) => [text, []]),
  ['latin', []],
  ['生物', []]
])('"%s" lists %j', (text, ids) => expect(idsFor(text)).toEqual(ids));

test.each(['', '  ', 'AP', 'ap® ', '.*'])('"%s" asks for nothing', (text) => {
  expect(searchExams(EXAMS, text)).toBeNull();
});

test('the three last opened exams come first, and every exam stays in its field', () => {
  const prefs = ['biology', 'statistics', 'us-history', 'chemistry', 'psychology'].map(
    (examId, index) => ({
      examId,
      lastOpenedAt: [4, 1, 3, 9, 0][index]
    })
  );
  const shelves = shelveExams(EXAMS, prefs);
  expect(shelves.map(({ title }) => title)).toEqual([
    'Recently used',
    'Math & CS',
    'Sciences',
    'Social Sciences',
    'History',
    'English'
  ]);
  expect(shelves[0].exams.map(({ id }) => id)).toEqual(['chemistry', 'biology', 'us-history']);
  expect(shelves.slice(1).flatMap(({ exams }) => exams)).toEqual(EXAMS);
});
