import { useEffect } from 'react';
import type { PracticeTest } from '../data/types';
import { lastExamId, newestWrite } from '../lib/history/lastExam';
import { lastLook } from '../store/lastLook';

/** The exam for Progress: the one named, or else the one last saved or looked at. */
export function useShownExamId(
  tests: readonly PracticeTest[],
  namedId: string | undefined
): string | undefined {
  const examId = namedId ?? lastExamId(tests, lastLook.getState().look);
  useEffect(() => {
    if (examId) lastLook.setState({ look: { examId, afterWrite: newestWrite(tests) } });
  }, [examId, tests]);
  return examId;
}
