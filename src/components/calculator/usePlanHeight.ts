import type { Section } from '../../data/types';
import { useRoom } from '../../hooks/useRoom';
import {
  nextStepText,
  planLineText,
  planTargetText,
  wordiestPlan
} from '../../lib/plan/planWording';
import { size, space } from '../../theme/tokens';
import { PLAN_LINE_GAP } from '../plan/PlanLines';
import { useTextRoom } from '../ui/useTextRoom';

/** Room for the longest plan of these sections, with its heading. */
export function usePlanHeight(sections: readonly Section[], isOpen: boolean): number {
  const roomFor = useTextRoom(2 * space.lg);
  // Where a line holds only a few words, their breaks are hard to foresee.
  const slack = useRoom().isNarrow ? size.touch : 0;
  const plan = wordiestPlan(sections);
  const heights = isOpen
    ? plan.lines.map((line, place) =>
        roomFor({
          words: planLineText(line, plan.goal),
          beside: planTargetText(line),
          type: place === 0 ? 'md' : 'sm'
        })
      )
    : [roomFor({ words: nextStepText(plan) })];
  return heights.reduce((sum, height) => sum + PLAN_LINE_GAP + height, size.touch + slack);
}
