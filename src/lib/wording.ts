import type { CutoffTable, Format, Prediction, Section } from '../data/types';
import { nextScore, scoreAt } from './score/score';
import { toTenths } from './score/units';

export const APP_NAME = 'Score Predictor';

export const DISCLAIMER =
  'Predictions are estimates from published exam structures. Real score boundaries vary by year.';

export const TRADEMARK_NOTICE =
  'AP® is a trademark registered by the College Board, which is not affiliated with, and does not endorse, this product.';

export const FORMAT_YEAR_NOTE =
  'Exams follow the 2025–26 formats. Eight change in May 2027, and their calculators offer both.';

export function countText(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}

/** Facts in a row, without those that do not apply. */
export function dotted(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** One decimal, without a trailing ".0". A whole percent could read as the cutoff. */
export function percentText(percent: number): string {
  return `${toTenths(percent) / 10}%`;
}

export function scoreText({ scoreLow, scoreHigh }: Omit<Prediction, 'composite'>): string {
  return scoreLow === scoreHigh ? `${scoreLow}` : `${scoreLow} or ${scoreHigh}`;
}

export function closeCallText(table: CutoffTable, points: number): string {
  if (scoreAt(table, points - table.margin) === scoreAt(table, points + table.margin)) return '';
  return `Close call, leaning ${scoreAt(table, points)}`;
}

export function nextScoreText(table: CutoffTable, points: number): string {
  const next = nextScore(table, points);
  const { unit } = table;
  return next
    ? `${countText(next.distance / unit.points, `more ${unit.name}`)} to a ${next.score}`
    : '';
}

export function spokenValue({ kind, maxRaw }: Section, value: number): string {
  return `${value} of ${countText(maxRaw, kind === 'mc' ? 'question' : 'point')}`;
}

export function structureText({ sections }: Format): string {
  const questions = sections.reduce(
    (sum, { kind, maxRaw }) => sum + (kind === 'mc' ? maxRaw : 0),
    0
  );
  const tasks = sections.filter(({ kind }) => kind === 'fr').length;
  return `${countText(questions, 'question')} · ${countText(tasks, 'task')}`;
}

export const REST_ASSUMED = 'If the rest goes as well';
