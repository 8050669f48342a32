import { parseWholeNumber } from './typing';

test.each([
  ['34', 34],
  [' 12\t', 12],
  ['\u00a07\n', 7],
  ['007', 7],
  ['３４', 34],
  ['٣٤', 34],
  ['۳۴', 34],
  ['३४', 34],
  ['๙๐', 90],
  ['𝟛𝟜', 34],
  ['\u200f34', 34],
  ['', 0],
  ['  ', 0]
])('%j is %d', (text, value) => expect(parseWholeNumber(text)).toBe(value));

test.each(['3.5', '3,5', '٣٫٥', '3/7', '-2', '3 4', '1e1', '0x1', '3²', '½', '50%', 'l2'])(
  '%j is no whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  }
);
