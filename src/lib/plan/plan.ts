import type { Format, Goal, PlanRoute, RawScores } from '../../data/types';
import { balancedRoute } from './balancedRoute';
import { fewestRoute } from './fewestRoute';
import type { PlanLine } from './planLines';
import { aimFor, earnedOf, leastFor, pointsOf } from '../score/score';
import { commonUnits, worthOf } from '../score/units';

export const GOALS = [3, 4, 5] as const;
export const DEFAULT_GOAL: Goal = 4;
export const DEFAULT_ROUTE: PlanRoute = 'fewest';

const ROUTES = { fewest: fewestRoute, balanced: balancedRoute };

export type Plan = {
  goal: Goal;
  status: 'onTrack' | 'unreachable' | 'needsWork';
  lines: PlanLine[];
};

/** The least of the skipped sections, in steps of 1 ÷ `steps`, that reaches the goal once rounded. */
export function restNeeded(
  { sections, skipped, table }: Format,
  raw: RawScores,
  goal: Goal,
  steps: number = 100
): number {
  const own = commonUnits([...sections, ...skipped]);
  const done = own.sections.slice(0, sections.length);
  const [least, per] = leastFor(aimFor(table, goal), table, own.fullWorth);
  const short = least - per * earnedOf(done, raw);
  return Math.max(0, Math.ceil((steps * short) / (per * (own.fullWorth - worthOf(done)))));
}

/** At most three lines that together lift the test clear of the goal's cutoff. */
export function planFor(
  format: Format,
  raw: RawScores,
  goal: Goal,
  route: PlanRoute = DEFAULT_ROUTE
): Plan {
  if (format.skipped.length > 0) {
    const section = format.skipped.length === 1 ? format.skipped[0] : undefined;
    const steps = section?.maxRaw ?? 100;
    const needed = restNeeded(format, raw, goal, steps);
    if (needed === 0) return { goal, status: 'onTrack', lines: [] };
    if (needed > steps) return { goal, status: 'unreachable', lines: [] };
    return { goal, status: 'needsWork', lines: [{ kind: 'rest', needed, section }] };
  }
  const aim = aimFor(format.table, goal);
  if (pointsOf(format, raw) >= aim) return { goal, status: 'onTrack', lines: [] };
  if (aim > format.table.top) return { goal, status: 'unreachable', lines: [] };
  return { goal, status: 'needsWork', lines: ROUTES[route](format, raw, aim) };
}

/** Whether the other route could give other lines. */
export function hasRoutes(plan: Plan | undefined): boolean {
  return plan?.lines[0] !== undefined && 'gain' in plan.lines[0];
}
