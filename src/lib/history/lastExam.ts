import type { PracticeTest } from '../../data/types';

/** A look at an exam's progress, placed in time by the newest write that there was then. */
export type Look = { examId: string; afterWrite: number };

export function newestWrite(tests: readonly PracticeTest[]): number {
  return tests.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), -Infinity);
}

/** The exam last saved or looked at, of those that have tests. */
export function lastExamId(tests: readonly PracticeTest[], look?: Look): string | undefined {
  const written = newestWrite(tests);
  return look && look.afterWrite >= written && tests.some(({ examId }) => examId === look.examId)
    ? look.examId
    : tests.findLast(({ updatedAt }) => updatedAt === written)?.examId;
}
