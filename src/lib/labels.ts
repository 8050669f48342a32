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
export function shownLabel(label: string = ''): string {
  const text = label.replace(DIRECTION_CONTROLS, '').replace(LINE_BREAKS, ' ');
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Letters whose stroke or shape Unicode does not count as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '’': "'"
};

function spacedWords(text: string): string {
  return folded(text)
    .replace(/[łøđıßς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s,.:;()-]+/g, ' ')
    .trim();
}

/** Whole words win, so that "Ana" leaves out Diana and "No. 1" leaves out No. 12. */
export function labelFilter(
  tests: readonly PracticeTest[]
): (text: string) => readonly PracticeTest[] {
  let labels: string[] | undefined;
  return (text) => {
    const wanted = spacedWords(text);
    if (wanted === '') return tests;
    const known = (labels ??= tests.map(({ label = '' }) => ` ${spacedWords(label)} `));
    const part = known.some((label) => label.includes(` ${wanted} `)) ? ` ${wanted} ` : wanted;
    return tests.filter((_, index) => known[index]?.includes(part));
  };
}
