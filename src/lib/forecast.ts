import type { Goal, Prediction, RawScores } from '../data/types';
import type { Draft } from './draft';
import { planFor, type Plan } from './plan';
import { predict } from './score';

// Many small parts read one step's prediction and plan, so each is worked out once.
const predictions = new WeakMap<RawScores, Prediction>();
const plans = new WeakMap<RawScores, { goal: Goal; plan: Plan }>();

export function predictionOf({ exam, paper: { raw } }: Draft): Prediction {
  const known = predictions.get(raw);
  if (known) return known;
  const prediction = predict(exam, raw);
  predictions.set(raw, prediction);
  return prediction;
}

/** Undefined until the Calculator has been touched. */
export function planOf({ exam, paper: { raw }, isTouched }: Draft, goal: Goal): Plan | undefined {
  if (!isTouched) return undefined;
  const known = plans.get(raw);
  if (known?.goal === goal) return known.plan;
  const plan = planFor(exam, raw, goal);
  plans.set(raw, { goal, plan });
  return plan;
}
