import type {
  CutoffKey,
  CutoffTable,
  Format,
  Fraction,
  Goal,
  Prediction,
  RawScores,
  Score
} from '../../data/types';
import { roundedHalfUp, TENTHS_IN_FULL, unitValuesOf, type Valued } from './units';

export const SCORES_WITH_CUTOFF = [2, 3, 4, 5] as const;
type ScoreWithCutoff = (typeof SCORES_WITH_CUTOFF)[number];

export const CUTOFF_KEYS: Record<ScoreWithCutoff, CutoffKey> = {
  2: 's2',
  3: 's3',
  4: 's4',
  5: 's5'
};

export function cutoffOf(
  { cutoffs }: Pick<CutoffTable, 'cutoffs'>,
  score: ScoreWithCutoff
): number {
  return cutoffs[CUTOFF_KEYS[score]];
}

export function rawOf(raw: RawScores, sectionId: string): number {
  return raw[sectionId] ?? 0;
}

export function earnedOf(sections: readonly Valued[], raw: RawScores): number {
  return sections.reduce(
    (sum, { section, unitValue }) => sum + rawOf(raw, section.id) * unitValue,
    0
  );
}

/** The exact share of a perfect result, out of `top` and rounded half up. */
export function pointsOf(format: Format, raw: RawScores, top: number = format.table.top): number {
  const { fullWorth, sections } = unitValuesOf(format);
  return roundedHalfUp(top * earnedOf(sections, raw), fullWorth);
}

export function scoreAt(table: CutoffTable, points: number): Score {
  let reached: Score = 1;
  for (const score of SCORES_WITH_CUTOFF) if (points >= cutoffOf(table, score)) reached = score;
  return reached;
}

export function predict(format: Format, raw: RawScores): Prediction {
  const { table } = format;
  const points = pointsOf(format, raw);
  return {
    composite: pointsOf(format, raw, TENTHS_IN_FULL) / 10,
    scoreLow: scoreAt(table, points - table.margin),
    scoreHigh: scoreAt(table, points + table.margin)
  };
}

type NextScore = { score: ScoreWithCutoff; distance: number };

/** Counts from the side of the cutoff that the points are on, close call or not. */
export function nextScore(table: CutoffTable, points: number): NextScore | undefined {
  const score = SCORES_WITH_CUTOFF.find((candidate) => points < cutoffOf(table, candidate));
  return score && { score, distance: cutoffOf(table, score) - points };
}

type ScoreBand = { score: Score; from: number; to: number };

/** Each score's stretch of the composite. It begins where the points round up to its cutoff. */
export function scoreBands(table: CutoffTable): ScoreBand[] {
  const edges = SCORES_WITH_CUTOFF.map(
    (score) => (100 * (cutoffOf(table, score) - 0.5)) / table.top
  );
  return ([1, ...SCORES_WITH_CUTOFF] as const).map((score, index) => ({
    score,
    from: edges[index - 1] ?? 0,
    to: edges[index] ?? 100
  }));
}

/** The lowest points that are clear of any close call at the goal's cutoff. */
export function aimFor(table: CutoffTable, goal: Goal): number {
  return cutoffOf(table, goal) + table.margin;
}

/** The least that must be earned, of `fullWorth`, for the points to round up to the aim. */
export function leastFor(aim: number, { top }: CutoffTable, fullWorth: number): Fraction {
  return [(2 * aim - 1) * fullWorth, 2 * top];
}
