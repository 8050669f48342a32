import type { Goal, Prediction } from '../data/types';
import type { Draft } from './draft';
import { oncePer } from './oncePer';
import { planFor, type Plan } from './plan';
import { predict } from './score';

// Many small parts read one step's prediction and plan, so each is worked out once.
const predictions = oncePer<Draft, Prediction>();
const plans = oncePer<Draft, Partial<Record<Goal, Plan>>>();

export function predictionOf(draft: Draft): Prediction {
  return predictions(draft, () => predict(draft.format, draft.paper.raw));
}

/** Undefined until the Calculator has been touched. */
export function planOf(draft: Draft, goal: Goal): Plan | undefined {
  if (!draft.isTouched) return undefined;
  const byGoal = plans(draft, () => ({}));
  return (byGoal[goal] ??= planFor(draft.format, draft.paper.raw, goal));
}
