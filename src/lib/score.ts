import type { ExamFormat, Prediction, RawScores, Score } from '../data/types';
import { TENTHS_IN_FULL_MARKS, toTenths, unitValuesOf } from './units';

export const SCORES_WITH_CUTOFF = [2, 3, 4, 5] as const;
type ScoreWithCutoff = (typeof SCORES_WITH_CUTOFF)[number];

const CUTOFF_KEYS = { 2: 's2', 3: 's3', 4: 's4', 5: 's5' } as const;

export function cutoffOf(exam: ExamFormat, score: ScoreWithCutoff): number {
  return exam.cutoffs[CUTOFF_KEYS[score]];
}

export function cutoffRangeOf(exam: ExamFormat, score: ScoreWithCutoff): readonly [number, number] {
  return exam.cutoffRange[CUTOFF_KEYS[score]];
}

export function rawOf(raw: RawScores, sectionId: string): number {
  return raw[sectionId] ?? 0;
}

/** The exact composite in tenths of a percent, rounded half up. */
export function compositeTenths(exam: ExamFormat, raw: RawScores): number {
  const { fullMarks, sections } = unitValuesOf(exam);
  let earned = 0;
  for (const { section, unitValue } of sections) earned += rawOf(raw, section.id) * unitValue;
  return Math.floor((2 * TENTHS_IN_FULL_MARKS * earned + fullMarks) / (2 * fullMarks));
}

function scoreAt(exam: ExamFormat, tenths: number): Score {
  let reached: Score = 1;
  for (const score of SCORES_WITH_CUTOFF) {
    if (tenths >= toTenths(cutoffOf(exam, score))) reached = score;
  }
  return reached;
}

export function predict(exam: ExamFormat, raw: RawScores): Prediction {
  const tenths = compositeTenths(exam, raw);
  const margin = toTenths(exam.closeMargin);
  return {
    composite: tenths / 10,
    scoreLow: scoreAt(exam, tenths - margin),
    scoreHigh: scoreAt(exam, tenths + margin)
  };
}

/** The side of the cutoff that the composite is on, close call or not. */
export function leaningScore(exam: ExamFormat, composite: number): Score {
  return scoreAt(exam, toTenths(composite));
}

type NextScore = { score: ScoreWithCutoff; distance: number };

export function nextScore(exam: ExamFormat, composite: number): NextScore | undefined {
  const leaning = leaningScore(exam, composite);
  const score = SCORES_WITH_CUTOFF.find((candidate) => candidate > leaning);
  return score && { score, distance: (toTenths(cutoffOf(exam, score)) - toTenths(composite)) / 10 };
}

type ScoreBand = { score: Score; from: number; to: number };

export function scoreBands({ cutoffs: { s2, s3, s4, s5 } }: ExamFormat): ScoreBand[] {
  return [
    { score: 1, from: 0, to: s2 },
    { score: 2, from: s2, to: s3 },
    { score: 3, from: s3, to: s4 },
    { score: 4, from: s4, to: s5 },
    { score: 5, from: s5, to: 100 }
  ];
}
