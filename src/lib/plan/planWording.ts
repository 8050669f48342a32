import type { Format, Goal, PlanRoute } from '../../data/types';
import { TOTAL_ID } from '../setup/format';
import type { Plan } from './plan';
import { MAX_PLAN_LINES, type PlanLine } from './planLines';
import { countText } from '../wording';

export const ROUTE_NAMES: Record<PlanRoute, string> = {
  fewest: 'Fewest points',
  balanced: 'Spread it out'
};

export function planLineText(line: PlanLine, goal: Goal): string {
  if (line.kind === 'rest') return `For a ${goal}, you need ${line.percent}% of the rest`;
  const points = `+${countText(line.gain, 'more point')}`;
  if (line.kind === 'pooled') return `${points} across the other free-response tasks`;
  if (line.kind === 'spread') return `${points} across ${line.parts.length} other tasks`;
  const { id, kind, name } = line.section;
  if (kind === 'mc') return `+${line.gain} more correct on ${name}`;
  // "the DBQ", but "Short answer 3" and "Free response"
  return `${points} on ${id === TOTAL_ID || /\d/.test(name) ? name : `the ${name}`}`;
}

export function planTargetText(line: PlanLine): string {
  return line.kind === 'section' ? `${line.from} → ${line.from + line.gain}` : '';
}

/** A plan's first line, or what stands in its place. There is no plan before the first input. */
export function nextStepText(plan: Plan | undefined): string {
  if (!plan) return 'Enter your results to see a plan';
  const {
    goal,
    status,
    lines: [first]
  } = plan;
  if (first) return planLineText(first, goal);
  return status === 'onTrack'
    ? `You're on track for a ${goal}`
    : `A ${goal} isn't reachable from these inputs.`;
}

function wordiestLines({ sections }: Format): PlanLine[] {
  const lengthOf = (line: PlanLine): number =>
    planLineText(line, 5).length + planTargetText(line).length;
  const [longest, ...others] = sections
    .map((section): PlanLine => ({
      kind: 'section',
      section,
      from: section.maxRaw,
      gain: section.maxRaw
    }))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const pooled: PlanLine = { kind: 'pooled', sections: [], gain: 88 };
  return longest ? [longest, others.length < MAX_PLAN_LINES ? longest : pooled, longest] : [];
}

export function planTitle(plan: Plan | undefined): string {
  return plan?.lines[0] && plan.lines[0].kind !== 'rest' ? 'Work on this next' : 'Your plan';
}

/** A plan as long as any in this format, to reserve room by. */
export function wordiestPlan(format: Format): Plan {
  return format.leftOut.length > 0
    ? { goal: 4, status: 'unreachable', lines: [] }
    : { goal: 4, status: 'needsWork', lines: wordiestLines(format) };
}
