import { DEFAULT_YEAR } from '../../data/builders';
import type { Day, PracticeTest } from '../../data/types';
import { briefDayText, dayText } from '../dates';
import type { ExamHistory } from './history';
import { shownLabel } from '../labels';
import { settingsText, yearText } from '../setup/setupWording';
import { formatOfTest, isPart, setupOf } from './records';
import { countText, dotted, percentText, scoreText } from '../wording';

/** Empty for a whole test. */
export function partText(test: PracticeTest): string {
  if (!isPart(test)) return '';
  const format = formatOfTest(test);
  return format ? `Part: ${format.sections.map(({ name }) => name).join(', ')}` : 'Part of an exam';
}

/** How a saved test’s setup differs from the default one. */
export function savedSetupText(test: PracticeTest): string {
  const setup = setupOf(test);
  return dotted(
    partText(test),
    setup && setup.year !== DEFAULT_YEAR && yearText(setup.year),
    setup && settingsText(setup)
  );
}

/** What tells a test from the exam's others. */
export function testName(test: PracticeTest): string {
  return shownLabel(test.label) || dayText(test.takenOn);
}

export function resultText(test: PracticeTest): string {
  return `${scoreText(test)} (${percentText(test.composite)}${isPart(test) ? ', part' : ''})`;
}

export function savedText(
  verb: 'Saved' | 'Updated',
  test: PracticeTest,
  _examTests: readonly PracticeTest[],
  today: Day
): string {
  return dotted(
    `${verb} ${resultText(test)}`,
    shownLabel(test.label),
    test.takenOn !== today && briefDayText(test.takenOn, today)
  );
}

export function progressSummaryText({ best, latest }: ExamHistory): string {
  return dotted(`Best: ${resultText(best)}`, `Latest: ${resultText(latest)}`);
}

export function chartText({ tests, best, latest }: ExamHistory): string {
  const first = tests[0] ?? latest;
  const point = (test: PracticeTest): string => `${resultText(test)} on ${dayText(test.takenOn)}`;
  return `Chart of ${countText(tests.length, 'test')}. First ${point(first)}. Best ${point(best)}. Latest ${point(latest)}.`;
}
