import type { PracticeTest } from '../../data/types';
import { isPart } from './records';

/** Oldest first, by the day taken and then by when it was saved. The last is the latest. */
export function inDateOrder(tests: readonly PracticeTest[]): PracticeTest[] {
  return [...tests].sort((a, b) => {
    if (a.takenOn === b.takenOn) return a.createdAt - b.createdAt;
    return a.takenOn < b.takenOn ? -1 : 1;
  });
}

export type ExamHistory = {
  examId: string;
  /** Oldest first. */
  tests: readonly PracticeTest[];
  best: PracticeTest;
  latest: PracticeTest;
};

/** From one exam's tests in date order. A part is best or latest only if no paper is whole. */
export function historyOf(tests: readonly PracticeTest[]): ExamHistory | undefined {
  const whole = tests.filter((test) => !isPart(test));
  const ranked = whole.length > 0 ? whole : tests;
  const latest = ranked.at(-1);
  if (!latest) return undefined;
  const best = ranked.reduce((top, test) => (test.composite >= top.composite ? test : top));
  return { examId: latest.examId, tests, best, latest };
}

/** From tests in date order, one history per exam, the most recently tested first. */
export function examHistories(tests: readonly PracticeTest[]): ExamHistory[] {
  const byExam = new Map<string, PracticeTest[]>();
  for (const test of [...tests].reverse()) {
    const newestFirst = byExam.get(test.examId) ?? [];
    newestFirst.push(test);
    byExam.set(test.examId, newestFirst);
  }
  return [...byExam.values()].flatMap((newestFirst) => historyOf(newestFirst.reverse()) ?? []);
}
