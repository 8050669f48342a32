import { DEFAULT_YEAR } from '../data/builders';
import type { CutoffTable, Format, Goal, PracticeTest, Prediction, Section } from '../data/types';
import { dayText } from './dates';
import type { ExamHistory } from './history';
import { MAX_PLAN_LINES, type PlanLine } from './plan';
import { nextScore, scoreAt } from './score';
import { toTenths } from './units';

export const APP_NAME = 'Score Predictor';

export const DISCLAIMER =
  'Predictions are estimates from published exam structures. Real score boundaries vary by year.';

export const TRADEMARK_NOTICE =
  'AP® is a trademark registered by the College Board, which is not affiliated with, and does not endorse, this product.';

export function formatYearText(formatYear: string): string {
  return formatYear.replace('-', '–');
}

export const FORMAT_YEAR_NOTE = `Exams follow the ${formatYearText(DEFAULT_YEAR)} formats. Where the May 2027 exam differs, its calculator says how.`;

export function countText(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}

/** One decimal, without a trailing ".0". A whole percent could read as the cutoff. */
export function percentText(percent: number): string {
  return `${toTenths(percent) / 10}%`;
}

export function scoreText({ scoreLow, scoreHigh }: Omit<Prediction, 'composite'>): string {
  return scoreLow === scoreHigh ? `${scoreLow}` : `${scoreLow} or ${scoreHigh}`;
}

function resultText(prediction: Prediction): string {
  return `${scoreText(prediction)} (${percentText(prediction.composite)})`;
}

export function closeCallText(table: CutoffTable, prediction: Prediction): string {
  if (prediction.scoreLow === prediction.scoreHigh) return '';
  return `Close call, leaning ${scoreAt(table, toTenths(prediction.composite))}`;
}

export function nextScoreText(table: CutoffTable, composite: number): string {
  const next = nextScore(table, toTenths(composite));
  return next ? `${countText(next.distance / 10, 'more composite point')} to a ${next.score}` : '';
}

export function spokenValue({ kind, maxRaw }: Section, value: number): string {
  return `${value} of ${countText(maxRaw, kind === 'mc' ? 'question' : 'point')}`;
}

export function planLineText(line: PlanLine): string {
  const points = `+${countText(line.gain, 'more point')}`;
  if (line.kind === 'pooled') return `${points} across the other free-response tasks`;
  const { kind, name } = line.section;
  if (kind === 'mc') return `+${line.gain} more correct on ${name}`;
  // "the DBQ", but "Short answer 3"
  return `${points} on ${/\d/.test(name) ? name : `the ${name}`}`;
}

export function planTargetText(line: PlanLine): string {
  return line.kind === 'section' ? `${line.from} → ${line.from + line.gain}` : '';
}

export function planStatusText(
  status: 'untouched' | 'onTrack' | 'unreachable',
  goal: Goal
): string {
  switch (status) {
    case 'untouched':
      return 'Enter your results to see a plan';
    case 'onTrack':
      return `You're on track for a ${goal}`;
    case 'unreachable':
      return `A ${goal} isn't reachable from these inputs.`;
  }
}

export function savedText(test: Prediction & Pick<PracticeTest, 'label'>): string {
  return `Saved ${resultText(test)}${test.label ? ` · ${test.label}` : ''}`;
}

export function progressSummaryText(best: Prediction, latest: Prediction): string {
  return `Best: ${resultText(best)} · Latest: ${resultText(latest)}`;
}

export function structureText({ sections }: Format): string {
  const questions = sections.reduce(
    (sum, { kind, maxRaw }) => sum + (kind === 'mc' ? maxRaw : 0),
    0
  );
  const tasks = sections.filter(({ kind }) => kind === 'fr').length;
  return `${countText(questions, 'question')} · ${countText(tasks, 'task')}`;
}

export function chartText({ tests, best, latest }: ExamHistory): string {
  const first = tests[0] ?? latest;
  const point = (test: PracticeTest): string => `${resultText(test)} on ${dayText(test.takenOn)}`;
  return `Chart of ${countText(tests.length, 'test')}. First ${point(first)}. Best ${point(best)}. Latest ${point(latest)}.`;
}

/** Three lines as long as any in this exam's plans, to reserve room by. */
export function wordiestPlan({ sections }: Format): PlanLine[] {
  const lengthOf = (line: PlanLine): number =>
    planLineText(line).length + planTargetText(line).length;
  const [longest, ...others] = sections
    .map((section): PlanLine => ({
      kind: 'section',
      section,
      from: section.maxRaw,
      gain: section.maxRaw
    }))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const pooled: PlanLine = { kind: 'pooled', sections: [], gain: 88 };
  return longest ? [longest, others.length < MAX_PLAN_LINES ? longest : pooled, longest] : [];
}
