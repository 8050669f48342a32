import type { Goal, Prediction, RawScores } from '../data/types';
import type { Draft } from './draft';
import { oncePer } from './oncePer';
import { planFor, type Plan } from './plan';
import { predict } from './score';

// Many small parts read one step's prediction and plan, so each is worked out once.
const predictions = oncePer<RawScores, Prediction>();
const plans = oncePer<RawScores, Partial<Record<Goal, Plan>>>();

export function predictionOf({ exam, paper: { raw } }: Draft): Prediction {
  return predictions(raw, () => predict(exam, raw));
}

/** Undefined until the Calculator has been touched. */
export function planOf({ exam, paper: { raw }, isTouched }: Draft, goal: Goal): Plan | undefined {
  if (!isTouched) return undefined;
  const byGoal = plans(raw, () => ({}));
  return (byGoal[goal] ??= planFor(exam, raw, goal));
}
