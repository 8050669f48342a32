import { keptLabel, labelFilter, shownLabel } from './labels';

test.each(['a', '字', 'e\u0301', '😀', '👩‍👩‍👧‍👦', '🇧🇷', '👍🏽'])(
  'a label holds forty of %s, each whole',
  (character) => {
    expect(keptLabel(character.repeat(40))).toBe(character.repeat(40));
    expect(keptLabel(character.repeat(41))).toBe(character.repeat(40));
  }
);

test('spaces at the ends do not count against a label', () => {
  expect(keptLabel(`   ${'a'.repeat(45)}`)).toBe('a'.repeat(40));
});

test.each([
  ['Zoë <b>', 'Zoë <b>'],
  ['Jose\u0301', 'Jos\u00e9'],
  ['שרה', '\u200e\u2068שרה\u2069'],
  ['\u2069ليلى\u2029x', '\u200e\u2068ليلى x\u2069'],
  ['\u202eAB', 'AB']
])('%j is shown as %j', (label, shown) => expect(shownLabel(label)).toBe(shown));

const LABELS = [
  'Ana',
  'Ana, unit 2',
  'Diana',
  'JOSÉ',
  'Łukasz',
  'No. 1',
  'No. 12',
  '李明',
  'Lee, Jo',
  'O’Brien',
  'OBrien',
  'Al Smith',
  'Ali Shah-Moore',
  undefined
];

test.each([
  ['  jose ', ['JOSÉ']],
  ['Jose\u0301', ['JOSÉ']],
  ['lukasz', ['Łukasz']],
  ['an', ['Ana', 'Ana, unit 2', 'Diana']],
  ['ana', ['Ana', 'Ana, unit 2']],
  ['no. 1', ['No. 1']],
  ['李', ['李明']],
  ['jo lee', ['Lee, Jo']],
  ['jo smith', []],
  ['obrien', ['O’Brien', 'OBrien']],
  ["o'brien", ['O’Brien', 'OBrien']],
  ['al', ['Al Smith']],
  ['al s', ['Al Smith']],
  ['al moore', ['Ali Shah-Moore']],
  ['.*', []],
  [' ', LABELS]
])('the filter "%s" keeps %j', (text, kept) => {
  expect(labelFilter(LABELS.map((label) => ({ label })))(text).map(({ label }) => label)).toEqual(
    kept
  );
});
