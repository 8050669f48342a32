import type { Goal, PlanRoute, Section } from '../../data/types';
import { TOTAL_ID } from '../setup/format';
import type { Plan } from './plan';
import { MAX_PLAN_LINES, type PlanLine } from './planLines';
import { countText } from '../wording';

export const ROUTE_NAMES: Record<PlanRoute, string> = {
  fewest: 'Fewest points',
  balanced: 'Easier targets'
};

/** "the DBQ", but "Short answer 3", "Multiple choice" and "Free response". */
export function inSentence({ id, kind, name }: Section): string {
  return kind === 'mc' || id === TOTAL_ID || /\d/.test(name) ? name : `the ${name}`;
}

export function planLineText(line: PlanLine, goal: Goal): string {
  if (line.kind === 'rest') {
    const { needed, section } = line;
    const rest = section ? ` of ${section.maxRaw} on ${inSentence(section)}` : '% of the rest';
    return `For a ${goal}, you need ${needed}${rest}`;
  }
  const points = `+${countText(line.gain, 'more point')}`;
  if (line.kind === 'pooled') return `${points} across the other free-response tasks`;
  if (line.kind === 'spread') return `${points} across ${line.parts.length} other tasks`;
  const gain = line.section.kind === 'mc' ? `+${line.gain} more correct` : points;
  return `${gain} on ${inSentence(line.section)}`;
}

export function planTargetText(line: PlanLine): string {
  return line.kind === 'section' ? `${line.from} → ${line.from + line.gain}` : '';
}

/** A plan's first line shown alone, or what stands in its place. There is no plan before the first input. */
export function nextStepText(plan: Plan | undefined): string {
  if (!plan) return 'Enter your results to see a plan';
  const {
    goal,
    status,
    lines: [first, second]
  } = plan;
  if (first && 'gain' in first)
    return `For a ${goal}: ${planLineText(first, goal)}${second ? ', and more' : ''}`;
  if (first) return planLineText(first, goal);
  return status === 'onTrack'
    ? `You're on track for a ${goal}`
    : `A ${goal} isn't reachable from these inputs.`;
}

/** A plan as long as any for these sections, to reserve room by. */
export function wordiestPlan(sections: readonly Section[]): Plan {
  const lengthOf = (line: PlanLine): number =>
    planLineText(line, 5).length + planTargetText(line).length;
  const [longest, ...others] = sections
    .map((section): PlanLine => ({
      kind: 'section',
      section,
      from: 0,
      gain: section.maxRaw
    }))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const pooled: PlanLine = { kind: 'pooled', sections: [], gain: 88 };
  const lines = longest
    ? [longest, others.length < MAX_PLAN_LINES ? longest : pooled, longest]
    : [];
  return { goal: 4, status: 'needsWork', lines };
}

export const WORK_ON_NEXT = 'Work on this next';

export function planTitle(plan: Plan | undefined): string {
  return plan?.lines[0] && plan.lines[0].kind !== 'rest' ? WORK_ON_NEXT : 'Your plan';
}
