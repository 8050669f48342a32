import { useWindowDimensions } from 'react-native';
import type { Section } from '../../data/types';
import {
  nextStepText,
  planLineText,
  planTargetText,
  wordiestPlan
} from '../../lib/plan/planWording';
import { useTextScale } from '../../theme/textScale';
import { size, space, typeScale } from '../../theme/tokens';
import { PLAN_LINE_GAP } from '../plan/PlanLines';

/** With the mean width of a letter in the plan's sentences, as a share of the type size. */
const FIRST_LINE = { ...typeScale.md, letter: 0.52 };
const LATER_LINE = { ...typeScale.sm, letter: 0.51 };
const LONE_LINE = { ...typeScale.sm, letter: 0.52 };

/**
 * Room for the longest plan of these sections, so that nothing moves under a dragging finger. It is
 * reckoned from the words, since measuring them would draw the screen twice.
 */
export function usePlanHeight(sections: readonly Section[], isOpen: boolean): number {
  const scale = useTextScale();
  const width = (Math.min(useWindowDimensions().width, size.column) - 2 * space.lg) / scale;
  const heightOf = (
    words: string,
    { fontSize, lineHeight, letter }: Record<keyof typeof FIRST_LINE, number>
  ): number =>
    PLAN_LINE_GAP + lineHeight * scale * Math.ceil((words.length * letter * fontSize) / width);
  const plan = wordiestPlan(sections);
  const heights = isOpen
    ? plan.lines.map((line, place) =>
        heightOf(
          `${planLineText(line, plan.goal)} ${planTargetText(line)}`,
          place === 0 ? FIRST_LINE : LATER_LINE
        )
      )
    : [heightOf(nextStepText(plan), LONE_LINE)];
  return Math.ceil(heights.reduce((sum, height) => sum + height, size.touch));
}
