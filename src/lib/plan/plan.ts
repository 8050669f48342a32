import type { Format, Goal, PlanRoute, RawScores } from '../../data/types';
import { balancedRoute } from './balancedRoute';
import { fewestRoute } from './fewestRoute';
import type { PlanLine } from './planLines';
import { aimFor, earnedOf, pointsOf } from '../score/score';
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

/** The whole percentage of the rows left out that reaches the goal. It assumes nothing of them. */
export function restNeeded(
  { sections, leftOut, table }: Format,
  raw: RawScores,
  goal: Goal
): number {
  const own = commonUnits([...sections, ...leftOut]);
  const done = own.sections.slice(0, sections.length);
  const short = aimFor(table, goal) * own.fullWorth - earnedOf(done, raw) * table.top;
  return Math.max(0, Math.ceil((100 * short) / (table.top * (own.fullWorth - worthOf(done)))));
}

/** At most three lines that together lift the paper clear of the goal's cutoff. */
export function planFor(
  format: Format,
  raw: RawScores,
  goal: Goal,
  route: PlanRoute = DEFAULT_ROUTE
): Plan {
  if (format.leftOut.length > 0) {
    const percent = restNeeded(format, raw, goal);
    if (percent === 0) return { goal, status: 'onTrack', lines: [] };
    if (percent > 100) return { goal, status: 'unreachable', lines: [] };
    return { goal, status: 'needsWork', lines: [{ kind: 'rest', percent }] };
  }
  const aim = aimFor(format.table, goal);
  if (pointsOf(format, raw) >= aim) return { goal, status: 'onTrack', lines: [] };
  if (aim > format.table.top) return { goal, status: 'unreachable', lines: [] };
  return { goal, status: 'needsWork', lines: ROUTES[route](format, raw, aim) };
}
