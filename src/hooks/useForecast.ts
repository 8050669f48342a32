import type { Goal, Prediction, RawScores } from '../data/types';
import type { Draft } from '../lib/draft';
import { planFor, type Plan } from '../lib/plan';
import { predict } from '../lib/score';
import { useGoal } from '../store/preferences';
import { useDraft, useDraftStore } from './useDraft';

// Many small parts select from one step's plan, so it is worked out once.
const plans = new WeakMap<RawScores, { goal: Goal; plan: Plan }>();

function planOf({ exam, paper: { raw } }: Draft, goal: Goal): Plan {
  const known = plans.get(raw);
  if (known?.goal === goal) return known.plan;
  const plan = planFor(exam, raw, goal);
  plans.set(raw, { goal, plan });
  return plan;
}

export function usePrediction<Selected>(select: (prediction: Prediction) => Selected): Selected {
  return useDraft(({ exam, paper }) => select(predict(exam, paper.raw)));
}

/** The plan is undefined until the Calculator has been touched. */
export function usePlan<Selected>(
  select: (plan: Plan | undefined, goal: Goal) => Selected
): Selected {
  const goal = useGoal(useDraftStore().getState().exam.id);
  return useDraft((draft) => select(draft.isTouched ? planOf(draft, goal) : undefined, goal));
}
