import { clipLabel, parseWholeNumber } from './typing';

test.each([
  ['34', 34],
  [' 12\t', 12],
  ['\u00a07\n', 7],
  ['007', 7],
  ['３４', 34],
  ['', 0],
  ['  ', 0]
])('%j is %d', (text, value) => expect(parseWholeNumber(text)).toBe(value));

test.each(['3.5', '3,5', '3/7', '-2', '3 4', '1e1', '0x1', '3²', '½', '50%', 'l2'])(
  '%j is no whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  }
);

test.each(['a', '字', 'e\u0301', '😀', '👩‍👩‍👧‍👦', '🇧🇷', '👍🏽'])(
  'a label holds forty of %s, each whole',
  (character) => {
    expect(clipLabel(character.repeat(40))).toBe(character.repeat(40));
    expect(clipLabel(character.repeat(41))).toBe(character.repeat(40));
  }
);

test('leading spaces, which Save trims, do not count against a label', () => {
  expect(clipLabel(`   ${'a'.repeat(45)}`).trim()).toBe('a'.repeat(40));
});
