import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { PracticeTest } from '../data/types';
import { folded } from './typing';

export const MAX_LABEL_LENGTH = 40;

/** What Save keeps of a label. An emoji counts as one character and is never cut. */
export function keptLabel(text: string): string {
  const label = text.trim();
  if (label.length <= MAX_LABEL_LENGTH) return label;
  let length = 0;
  for (const { index } of graphemeSegments(label)) {
    if (length === MAX_LABEL_LENGTH) return label.slice(0, index).trimEnd();
    length += 1;
  }
  return label;
}

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAKS = /[\n\r\u0085\u2028\u2029]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/** A label for showing. One that runs right to left is isolated, so it reorders nothing beside it. */
export function shownLabel(label: string | undefined): string {
  if (!label) return '';
  const text = label.normalize('NFC').replace(DIRECTION_CONTROLS, '').replace(LINE_BREAKS, ' ');
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Letters whose stroke or shape Unicode does not count as an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };
const PUNCTUATION = /[!"#'(),./:;?[\]_`{}¡«·»¿ʻʼ\u2010-\u2027、。・，-]+/;

/** Each word as the pieces between its punctuation, so that O’Brien is "o brien" and "obrien". */
function wordsOf(text: string): string[][] {
  return folded(text)
    .replace(/[łøđıßς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/\s+/)
    .map((word) => word.split(PUNCTUATION).filter(Boolean))
    .filter((pieces) => pieces.length > 0);
}

/** The first `most` different labels. Case, accents and punctuation make no difference. */
export function labelsOf(tests: readonly PracticeTest[], most: number): string[] {
  const labels = new Map<string, string>();
  for (const { label } of tests) {
    if (labels.size === most) break;
    if (label) labels.set(wordsOf(label).flat().join(''), label);
  }
  return [...labels.values()];
}

/** Every word and piece of a label, each between spaces. */
function searchable(label: string): string {
  return ` ${wordsOf(label)
    .flatMap((pieces) => [pieces.join(''), ...pieces])
    .join(' ')} `;
}

const NO_MATCH = -1;

/** How many of the words the label has whole, if it has them all at least in part. */
function wholeWordsIn(label: string, words: readonly string[][]): number {
  if (!words.every((pieces) => pieces.every((piece) => label.includes(piece)))) return NO_MATCH;
  const isWhole = (word: string): boolean => label.includes(` ${word} `);
  return words.filter((pieces) => isWhole(pieces.join('')) || isWhole(pieces.join(' '))).length;
}

/** Every word must be found, in any order. Whole words win, so "Al" leaves out Ali if there is an Al. */
export function labelFilter(
  tests: readonly PracticeTest[]
): (text: string) => readonly PracticeTest[] {
  let labels: string[] | undefined;
  return (text) => {
    const words = wordsOf(text);
    if (words.length === 0) return tests;
    labels ??= tests.map(({ label = '' }) => searchable(label));
    const counts = labels.map((label) => wholeWordsIn(label, words));
    const most = counts.reduce((a, b) => Math.max(a, b), 0);
    return tests.filter((_, index) => counts[index] === most);
  };
}
