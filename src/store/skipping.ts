import { examWithId } from '../data/catalog';
import type { PracticeTest } from '../data/types';
import { dayOf } from '../lib/dates';
import { skipText } from '../lib/draft/draftWording';
import { savedText } from '../lib/history/historyWording';
import { editedTest } from '../lib/history/recording';
import { likelyBlanks, setupOf } from '../lib/history/records';
import { formatOf } from '../lib/setup/format';
import { testsOf, updateTest } from './savedTests';
import { reportWrite, showToast } from './toast';

/** Makes a saved test a part, without its sections at 0. */
export async function skipLikelyBlanks(test: PracticeTest): Promise<void> {
  const setup = setupOf(test);
  if (!setup) return;
  const now = Date.now();
  const ids = likelyBlanks(test).map(({ id }) => id);
  const format = formatOf(examWithId(test.examId), setup, [...(test.paper?.leftOut ?? []), ...ids]);
  const part = editedTest(test, { ...test, setup, format }, now);
  const outcome = await updateTest(part, test);
  if (outcome === 'done') showToast(savedText('Updated', part, testsOf(test.examId), dayOf(now)));
  else
    reportWrite(outcome, {
      title: skipText(ids.length),
      accept: () => void skipLikelyBlanks(test)
    });
}
