import type { Format, RawScores, Section } from '../../data/types';
import { predict, rawOf } from './score';
import { standInsFor, toTenths } from './units';

type Contribution = {
  section: Section;
  /** Of the section's maximum: earned, or assumed for a skipped one. */
  share: number;
  /** What the section adds to the composite. */
  hundredths: number;
};

function shareOf(rows: readonly Section[], raw: RawScores): number {
  const earned = rows.reduce(
    (sum, { id, maxRaw, weight }) => sum + (weight * rawOf(raw, id)) / maxRaw,
    0
  );
  return earned / rows.reduce((sum, { weight }) => sum + weight, 0);
}

/**
 * What each section adds. The figures add up to one that rounds to the composite: where rounding each
 * alone would miss, those nearest to rounding the other way do so.
 */
export function contributions(format: Format, raw: RawScores): Contribution[] {
  const rows = [...format.sections, ...format.skipped].map((section) => {
    const share = shareOf(
      format.skipped.includes(section) ? standInsFor(section, format) : [section],
      raw
    );
    const exact = 10_000 * share * section.weight;
    return { section, share, exact, hundredths: Math.round(exact) };
  });
  const target = 10 * toTenths(predict(format, raw).composite);
  const sum = rows.reduce((total, { hundredths }) => total + hundredths, 0);
  const gap = Math.min(target + 4, Math.max(target - 5, sum)) - sum;
  const step = Math.sign(gap);
  const nearestFirst = [...rows].sort(
    (a, b) => step * (b.exact - b.hundredths - (a.exact - a.hundredths))
  );
  for (const row of nearestFirst.slice(0, Math.abs(gap))) row.hundredths += step;
  return rows;
}
