import type { Format, RawScores } from '../../data/types';
import { MAX_PLAN_LINES, type PlanLine, type SectionLine } from './planLines';
import { earnedOf, leastFor, rawOf } from '../score/score';
import { unitValuesOf } from '../score/units';

type Raise = SectionLine & { unitValue: number };

/** Negative if `a` has the lower share of its maximum. Cross-multiplied, so that ties are exact. */
function compareShares(a: Raise, b: Raise, valueOf: (raise: Raise) => number): number {
  return valueOf(a) * b.section.maxRaw - valueOf(b) * a.section.maxRaw;
}

const afterOneMore = ({ from, gain }: Raise): number => from + gain + 1;

function weakest(raises: Raise[]): Raise {
  return raises.reduce((low, raise) =>
    (compareShares(raise, low, afterOneMore) || low.unitValue - raise.unitValue) < 0 ? raise : low
  );
}

function raisedSections(format: Format, raw: RawScores, aim: number): Raise[] {
  const { sections, fullWorth } = unitValuesOf(format);
  const raises = sections.map(({ section, unitValue }): Raise => ({
    kind: 'section',
    section,
    unitValue,
    from: rawOf(raw, section.id),
    gain: 0
  }));
  const [least, per] = leastFor(aim, format.table, fullWorth);
  let surplus = earnedOf(sections, raw) - Math.ceil(least / per);
  const given: Raise[] = [];
  while (surplus < 0) {
    const raise = weakest(raises);
    raise.gain += 1;
    surplus += raise.unitValue;
    given.push(raise);
  }
  for (const raise of given.reverse()) {
    if (raise.unitValue > surplus) continue;
    raise.gain -= 1;
    surplus -= raise.unitValue;
  }
  return raises.filter(({ gain }) => gain > 0);
}

/** Lifts the weakest sections first, and asks for no unit that the aim does not need. */
export function balancedRoute(format: Format, raw: RawScores, aim: number): PlanLine[] {
  const ranked = raisedSections(format, raw, aim).sort(
    (a, b) => b.gain * b.unitValue - a.gain * a.unitValue || compareShares(a, b, ({ from }) => from)
  );
  if (ranked.length <= MAX_PLAN_LINES) return ranked;

  // Questions and points do not add up, so multiple choice always has a line of its own.
  const tasks = ranked.filter(({ section }) => section.kind === 'fr');
  const parts = tasks.slice(MAX_PLAN_LINES - 1 - (ranked.length - tasks.length));
  return [
    ...ranked.filter((raise) => !parts.includes(raise)),
    { kind: 'spread', parts, gain: parts.reduce((sum, { gain }) => sum + gain, 0) }
  ];
}
