import { examWithId } from '../../data/catalog';
import type { Format, PracticeTest, Section } from '../../data/types';
import { sectionKey } from '../setup/format';
import { formatOfTest } from './records';
import { rawOf } from '../score/score';
import { percentText } from '../wording';

const RESULTS_SHOWN = 3;

type Result = { value: number; maxRaw: number };

export type Trend = {
  /** The section's id, with the format year added where a more recent task has the same id. */
  id: string;
  section: Section;
  /** Oldest first. */
  results: Result[];
};

/** From one exam's tests in date order, each task's last three results, in exam order. */
export function sectionTrends(tests: readonly PracticeTest[]): Trend[] {
  const trends = new Map<string, Trend>();
  const timesSeen = new Map<Format, number>();
  for (const test of [...tests].reverse()) {
    const format = formatOfTest(test);
    const seen = (format && timesSeen.get(format)) ?? 0;
    if (!format || seen === RESULTS_SHOWN) continue;
    timesSeen.set(format, seen + 1);
    for (const section of format.sections) {
      const isIdTaken = [...trends.values()].some(({ id }) => id === section.id);
      const id = isIdTaken ? `${section.id}-${test.formatYear}` : section.id;
      const trend = trends.get(sectionKey(section)) ?? { id, section, results: [] };
      if (trend.results.length < RESULTS_SHOWN)
        trend.results.unshift({ value: rawOf(test.raw, section.id), maxRaw: section.maxRaw });
      trends.set(sectionKey(section), trend);
    }
  }

  const [anyTest] = tests;
  const published = anyTest
    ? Object.values(examWithId(anyTest.examId).formats).flat().map(sectionKey)
    : [];
  // One total is no published task, so it comes last.
  const placeOf = ({ section }: Trend): number =>
    [...published, sectionKey(section)].indexOf(sectionKey(section));
  return [...trends.values()].sort((a, b) => placeOf(a) - placeOf(b));
}

/** "3 → 4 → 5 of 7", or percentages where the papers' maxima differ. */
export function trendText({ section, results }: Trend): string {
  return results.every(({ maxRaw }) => maxRaw === section.maxRaw)
    ? `${results.map(({ value }) => value).join(' → ')} of ${section.maxRaw}`
    : results.map(({ value, maxRaw }) => percentText((100 * value) / maxRaw)).join(' → ');
}
