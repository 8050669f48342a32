import { resultsOf } from '../lib/draft/draft';
import { lastResult } from '../lib/memo';
import { planFor, type Plan } from '../lib/plan/plan';
import { useGoal, usePlanRoute } from '../store/preferences';
import { useDraft, useDraftStore } from './useDraft';

/** The panel and every row ask on each step. */
const sharedPlanFor = lastResult(planFor);

/** As `useDraft`, for its plan. There is none before the first entry or tap on a goal. */
export function useDraftPlan<Selected>(select: (plan: Plan | undefined) => Selected): Selected {
  const goal = useGoal(useDraftStore().getState().exam.id);
  const route = usePlanRoute();
  return useDraft((draft) => {
    const { format, raw, isEmpty } = resultsOf(draft);
    return select(
      isEmpty && !draft.hasAskedForPlan ? undefined : sharedPlanFor(format, raw, goal, route)
    );
  });
}
