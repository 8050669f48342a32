import { formatOfStanding, type Standing } from '../lib/history/standing';
import { planFor, type Plan } from '../lib/plan/plan';
import { useGoal, usePlanRoute } from '../store/preferences';

/** The plan from a standing to its exam's present goal. A test of an older format has none. */
export function useStandingPlan(standing: Standing): Plan | undefined {
  const goal = useGoal(standing.test.examId);
  const route = usePlanRoute();
  const format = formatOfStanding(standing);
  return format && planFor(format, standing.raw, goal, route);
}
