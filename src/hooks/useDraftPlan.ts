import type { Draft } from '../lib/draft';
import { oncePer } from '../lib/oncePer';
import { planFor, type Plan } from '../lib/plan';
import { useGoal, usePlanRoute } from '../store/preferences';
import { useDraft, useDraftStore } from './useDraft';

// Every badge and line reads the same step's plan.
const plans = oncePer<Draft, Record<string, Plan>>();

/** Selects from the draft's plan, which is undefined until the Calculator has been touched. */
export function useDraftPlan<Selected>(select: (plan: Plan | undefined) => Selected): Selected {
  const goal = useGoal(useDraftStore().getState().exam.id);
  const route = usePlanRoute();
  return useDraft((draft) =>
    select(
      draft.isTouched
        ? (plans(draft, () => ({}))[goal + route] ??= planFor(draft.format, draft.raw, goal, route))
        : undefined
    )
  );
}
