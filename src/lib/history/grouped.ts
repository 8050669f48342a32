import type { PracticeTest } from '../../data/types';

/** Splits tests in date order. The group with the latest test comes first, and each stays in date order. */
export function grouped(
  tests: readonly PracticeTest[],
  by: 'examId' | 'takenOn'
): Map<string, PracticeTest[]> {
  const groups = new Map<string, PracticeTest[]>();
  for (const test of [...tests].reverse()) {
    const group = groups.get(test[by]);
    if (group) group.push(test);
    else groups.set(test[by], [test]);
  }
  for (const group of groups.values()) group.reverse();
  return groups;
}
