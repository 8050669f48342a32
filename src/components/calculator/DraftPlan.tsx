import { createContext, useContext, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { planFor, type Plan } from '../../lib/plan/plan';
import { useGoal, usePlanRoute } from '../../store/preferences';

const PlanContext = createContext<Plan | undefined>(undefined);

/** Undefined until the Calculator has been touched. */
export function useDraftPlan(): Plan | undefined {
  return useContext(PlanContext);
}

/** Works out the plan straight after each step is drawn, so that it never holds up the score. */
export function DraftPlan({ children }: { children: ReactNode }): ReactNode {
  const { exam, format, raw, isTouched } = useDeferredValue(useDraft((draft) => draft));
  const goal = useGoal(exam.id);
  const route = usePlanRoute();
  const plan = useMemo(
    () => (isTouched ? planFor(format, raw, goal, route) : undefined),
    [format, raw, isTouched, goal, route]
  );
  return <PlanContext value={plan}>{children}</PlanContext>;
}
