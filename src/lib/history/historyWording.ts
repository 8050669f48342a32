import { DEFAULT_YEAR } from '../../data/builders';
import type { Day, Goal, PracticeTest, Section } from '../../data/types';
import { briefDayText, dayText } from '../dates';
import { labelsOf, shownLabel } from '../labels';
import { inSentence } from '../plan/planWording';
import { pointsOf, rawOf } from '../score/score';
import { countOf, ofKind } from '../setup/format';
import { settingsText, worksheetText, yearText } from '../setup/setupWording';
import { countText, dotted, percentText, REST_ASSUMED, scoreText } from '../wording';
import type { ClassDay } from './classDays';
import { summaryOf, type ExamHistory } from './history';
import { formatOfTest, isPart, setupOf } from './records';
import { byItself, sectionToTry, type Standing } from './standing';

const SECTIONS_NAMED = 2;
const LABELS_NAMED = 3;

export const BY_WORKSHEET = 'by worksheet';

export function outOfText(value: number, maxRaw: number): string {
  return `${value} / ${maxRaw}`;
}

/** What a part was: "DBQ 5 / 7". With more than two sections, the tasks are summed. */
export function partText(test: PracticeTest): string {
  const sections = formatOfTest(test)?.sections;
  if (!sections) return 'Part of an exam';
  const summed = (name: string, some: readonly Section[]): string => {
    const value = some.reduce((sum, { id }) => sum + rawOf(test.raw, id), 0);
    // Without the colon, "FRQ 1 5 / 9" reads as fifteen.
    return `${name}${/\d$/.test(name) ? ':' : ''} ${outOfText(value, countOf(some))}`;
  };
  const named = (section: Section): string => summed(section.name, [section]);
  const tasks = ofKind('fr', sections);
  return sections.length <= SECTIONS_NAMED
    ? sections.map(named).join(', ')
    : [...ofKind('mc', sections).map(named), summed(`${tasks.length} tasks`, tasks)].join(', ');
}

/** How a saved test's setup differs from the default, with the points that its worksheet gave. */
export function savedSetupText(test: PracticeTest): string {
  const [setup, format] = [setupOf(test), formatOfTest(test)];
  if (!setup || !format) return '';
  const { year, worksheet, ...settings } = setup;
  return dotted(
    year !== DEFAULT_YEAR && `${yearText(year)} format`,
    settingsText(settings),
    worksheet && `${pointsOf(format, test.raw)} of ${worksheetText(worksheet)}`
  );
}

export function zerosText(zeros: readonly Section[]): string {
  return zeros.length > 1
    ? `${zeros.length} sections count as 0. If they were not done, skip them.`
    : `${zeros[0]?.name} counts as 0. If it was not done, skip it.`;
}

/** What tells a test from the exam's others. */
export function testName(test: PracticeTest): string {
  return shownLabel(test.label) || dayText(test.takenOn);
}

/** Such a score need not be the one that its composite has under the estimated cutoffs. */
export function isByWorksheet({ combined, test }: Standing): boolean {
  return !combined && test.paper?.worksheet !== undefined;
}

export function standingText(standing: Standing): string {
  const text = `${scoreText(standing)} (${percentText(standing.composite)})`;
  return isByWorksheet(standing) ? `${text} ${BY_WORKSHEET}` : text;
}

/** A whole test's score, or what a part was. */
export function resultText(test: PracticeTest): string {
  return isPart(test) ? partText(test) : standingText(byItself(test));
}

function standingNewsText(part: PracticeTest, tests: readonly PracticeTest[]): string {
  const summary = summaryOf(tests);
  return summary?.classDays.length === 0
    ? `Your standing is now ${standingText(summary.latest)}`
    : `Estimated ${standingText(byItself(part))}`;
}

/** `tests` are its exam's in date order, itself included. */
export function savedText(
  verb: 'Saved' | 'Updated',
  test: PracticeTest,
  tests: readonly PracticeTest[],
  today: Day
): string {
  return dotted(
    `${verb} ${resultText(test)}`,
    shownLabel(test.label),
    test.takenOn !== today && briefDayText(test.takenOn, today),
    isPart(test) && standingNewsText(test, tests)
  );
}

/** Empty once every section has been tried. */
export function triedText({ combined }: Standing): string {
  if (!combined?.skipped.length) return '';
  const { sections, skipped } = combined;
  return `${sections.length} of ${sections.length + skipped.length} sections`;
}

/** Empty once every section has been tried. */
export function tryNextText(standing: Standing): string {
  const section = sectionToTry(standing);
  return section ? `Try ${inSentence(section)} next` : '';
}

export function onTrackText({ tests }: ClassDay, goal: Goal): string {
  const onTrack = tests.filter(({ scoreLow }) => scoreLow >= goal);
  return `${onTrack.length} of ${tests.length} on track for a ${goal}`;
}

export function classDayText(classDay: ClassDay, goal: Goal, today: Day): string {
  return `${briefDayText(classDay.day, today)}: ${onTrackText(classDay, goal)}`;
}

/** What the label filter found among this many tests. */
export function foundText(found: readonly PracticeTest[], total: number): string {
  const labels = labelsOf(found, LABELS_NAMED + 1);
  return dotted(
    `${found.length} of ${countText(total, 'saved test')}`,
    ...labels.slice(0, LABELS_NAMED).map(shownLabel),
    labels.length > LABELS_NAMED && 'and more',
    found.length === 0 && 'No label matches that.'
  );
}

export function progressSummaryText({ best, latest }: ExamHistory): string {
  // Only a standing with a section untried can be above the best.
  const proviso = latest.composite > best.composite ? ` ${REST_ASSUMED.toLowerCase()}` : '';
  return dotted(`Best: ${standingText(best)}`, `Latest: ${standingText(latest)}${proviso}`);
}

export function chartText({ standings, best, latest }: ExamHistory): string {
  const first = standings[0] ?? latest;
  const point = (standing: Standing): string =>
    `${standingText(standing)} on ${dayText(standing.test.takenOn)}`;
  return `Chart of ${countText(standings.length, 'test')}. First ${point(first)}. Best ${point(best)}. Latest ${point(latest)}.`;
}
