import type { PracticeTest, Section } from '../../data/types';
import { rawOf } from '../score/score';
import { formatOfStanding, untriedOf, type Standing } from './standing';
import { recentValue, resultsFor, tallyOf, type Result } from './tally';

const RESULTS_SHOWN = 3;

export type Trend = {
  section: Section;
  /** What the standing counts. An untried section has none. */
  value?: number;
  /** Oldest first: the last three, or all that the value is made of. */
  results: readonly Result[];
};

/** The standing of these tests section by section, in exam order with the untried ones last. */
export function sectionTrends(tests: readonly PracticeTest[], standing: Standing): Trend[] {
  const tally = tallyOf(tests);
  const tried = (formatOfStanding(standing)?.sections ?? []).map((section) => {
    const results = resultsFor(tally, section);
    const shown = Math.max(RESULTS_SHOWN, recentValue(results, section).counted);
    return { section, value: rawOf(standing.raw, section.id), results: results.slice(-shown) };
  });
  return [...tried, ...untriedOf(standing).map((section) => ({ section, results: [] }))];
}

/** "3 → 4 → 5 of 7", or each with its own maximum where those differ. */
export function trendText({ section, results }: Trend): string {
  return results.every(({ maxRaw, isShared }) => maxRaw === section.maxRaw && !isShared)
    ? `${results.map(({ value }) => value).join(' → ')} of ${section.maxRaw}`
    : results
        .map(({ value, maxRaw, isShared }) => `${value} of ${maxRaw}${isShared ? ' in total' : ''}`)
        .join(' → ');
}
