import type { PracticeTest } from '../../data/types';
import { classDaysOf, type ClassDay } from './classDays';
import { grouped } from './grouped';
import { byItself, standingOf, standingsOf, untriedOf, type Standing } from './standing';

/** Oldest first, by the day taken and then by when it was saved. The last is the latest. */
export function inDateOrder(tests: readonly PracticeTest[]): PracticeTest[] {
  return [...tests].sort((a, b) => {
    if (a.takenOn === b.takenOn) return a.createdAt - b.createdAt;
    return a.takenOn < b.takenOn ? -1 : 1;
  });
}

/** Where one exam stands now. A class is not a student, so with a class day nothing is combined. */
export type ExamSummary = {
  /** Oldest first. */
  tests: readonly PracticeTest[];
  /** Newest first. */
  classDays: readonly ClassDay[];
  latest: Standing;
};

/** From one exam's tests in date order. */
export function summaryOf(tests: readonly PracticeTest[]): ExamSummary | undefined {
  const classDays = classDaysOf(tests);
  const test = tests.at(-1);
  const latest = test && classDays.length > 0 ? byItself(test) : standingOf(tests);
  return latest && { tests, classDays, latest };
}

/** From tests in date order, one summary per exam, the most recently tested first. */
export function examSummaries(tests: readonly PracticeTest[]): ExamSummary[] {
  return [...grouped(tests, 'examId').values()].flatMap((ofExam) => summaryOf(ofExam) ?? []);
}

export type ExamHistory = ExamSummary & {
  /** One for each test. */
  standings: readonly Standing[];
  best: Standing;
};

/** From one exam's tests in date order. */
export function historyOf(tests: readonly PracticeTest[]): ExamHistory | undefined {
  const classDays = classDaysOf(tests);
  const standings = classDays.length > 0 ? tests.map(byItself) : standingsOf(tests);
  const latest = standings.at(-1);
  if (!latest) return undefined;
  const complete = standings.filter((standing) => untriedOf(standing).length === 0);
  const best = (complete.length > 0 ? complete : standings).reduce((top, standing) =>
    standing.composite >= top.composite ? standing : top
  );
  return { tests, classDays, latest, standings, best };
}

/** Fewer tests than this are quicker to look through than to filter, unless they are a class's. */
const FILTERED_FROM = 10;

export function isWorthFiltering(tests: readonly PracticeTest[]): boolean {
  return tests.length >= FILTERED_FROM
    ? tests.some(({ label }) => label)
    : classDaysOf(tests).length > 0;
}
