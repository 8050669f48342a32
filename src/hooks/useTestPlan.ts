import type { PracticeTest } from '../data/types';
import { planFor, type Plan } from '../lib/plan/plan';
import { formatOfTest } from '../lib/history/records';
import { useGoal, usePlanRoute } from '../store/preferences';

/** The plan from a saved test to its exam's present goal. A test of an older format has none. */
export function useTestPlan(test: PracticeTest): Plan | undefined {
  const goal = useGoal(test.examId);
  const route = usePlanRoute();
  const format = formatOfTest(test);
  return format && planFor(format, test.raw, goal, route);
}
