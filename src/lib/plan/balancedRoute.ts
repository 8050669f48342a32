import type { Format, RawScores } from '../../data/types';
import { MAX_PLAN_LINES, type PlanLine, type SectionLine } from './planLines';
import { earnedOf, rawOf } from '../score/score';
import { unitValuesOf } from '../score/units';

type Row = SectionLine & { unitValue: number };

/** Negative if `a` has the lower share of its maximum. Cross-multiplied, so that ties are exact. */
function compareShares(a: Row, b: Row, valueOf: (row: Row) => number): number {
  return valueOf(a) * b.section.maxRaw - valueOf(b) * a.section.maxRaw;
}

const afterOneMore = ({ from, gain }: Row): number => from + gain + 1;

function weakest(rows: Row[]): Row {
  return rows.reduce((low, row) =>
    (compareShares(row, low, afterOneMore) || low.unitValue - row.unitValue) < 0 ? row : low
  );
}

function raisedSections(format: Format, raw: RawScores, aim: number): Row[] {
  const { sections, fullWorth } = unitValuesOf(format);
  const rows = sections.map(({ section, unitValue }): Row => ({
    kind: 'section',
    section,
    unitValue,
    from: rawOf(raw, section.id),
    gain: 0
  }));
  // Half a point short rounds up to the aim.
  let surplus =
    earnedOf(sections, raw) - Math.ceil(((2 * aim - 1) * fullWorth) / (2 * format.table.top));
  const given: Row[] = [];
  while (surplus < 0) {
    const row = weakest(rows);
    row.gain += 1;
    surplus += row.unitValue;
    given.push(row);
  }
  for (const row of given.reverse()) {
    if (row.unitValue > surplus) continue;
    row.gain -= 1;
    surplus -= row.unitValue;
  }
  return rows.filter(({ gain }) => gain > 0);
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
    ...ranked.filter((row) => !parts.includes(row)),
    { kind: 'spread', parts, gain: parts.reduce((sum, { gain }) => sum + gain, 0) }
  ];
}
