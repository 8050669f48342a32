import { graphemeSegments } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_LENGTH = 40;

/** The whole number in a field, or null: "3.5", "-2" and "3 7" are not 35, 2 and 37. */
export function parseWholeNumber(text: string): number | null {
  // East Asian keyboards type full-width digits.
  const digits = text.trim().replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** Counts characters as a reader does, so an emoji is one and is never cut. */
export function clipLabel(text: string): string {
  const leadingSpace = text.length - text.trimStart().length;
  let length = 0;
  for (const { index } of graphemeSegments(text.slice(leadingSpace))) {
    if (length === MAX_LABEL_LENGTH) return text.slice(0, leadingSpace + index);
    length += 1;
  }
  return text;
}
