import type { PracticeTest } from '../data/types';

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
  tests: PracticeTest[];
  best: PracticeTest;
  latest: PracticeTest;
};

/** From tests in date order, one history per exam, the most recently tested first. */
export function examHistories(tests: readonly PracticeTest[]): ExamHistory[] {
  const histories = new Map<string, ExamHistory>();
  for (const test of [...tests].reverse()) {
    const { examId } = test;
    const history = histories.get(examId) ?? { examId, tests: [], best: test, latest: test };
    history.tests.push(test);
    // Walking backwards, a tie stays with the more recent test.
    if (test.composite > history.best.composite) history.best = test;
    histories.set(examId, history);
  }
  return [...histories.values()].map((history) => ({ ...history, tests: history.tests.reverse() }));
}
