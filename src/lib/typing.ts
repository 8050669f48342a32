const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;
/** Right-to-left keyboards and pastes bring these along unseen. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Unicode lays out each script's digits in a run from 0 to 9. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return `${(code - first) % 10}`;
}

/** The whole number in a field, or null: "3.5", "-2" and "3 7" are not 35, 2 and 37. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.replace(DIRECTION_MARKS, '').trim().replace(DIGITS, digitValue);
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** Text as searches compare it: without case, accents or spaces at the ends. */
export function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
