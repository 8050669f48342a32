import { DEFAULT_YEAR } from '../../data/builders';
import type { Exam, FormatYear, Setup, SetupSettings, Worksheet } from '../../data/types';
import { countText, dotted } from '../wording';
import { publishedCount } from './format';

export function yearText(year: string): string {
  return year === '2026-27' ? 'May 2027' : year.replace('-', '–');
}

export function yearChoiceText(exam: Exam, year: FormatYear): string {
  return `${yearText(year)}\n${countText(publishedCount(exam, year, 'mc'), 'question')}`;
}

export function worksheetText({ total, multipleChoice, cutoffs }: Worksheet): string {
  const weighting = multipleChoice ? ` (${multipleChoice} for multiple choice)` : '';
  const scores = cutoffs.map((cutoff, index) => `a ${index + 2} from ${cutoff}`);
  return `${total} worksheet points${weighting}: ${scores.join(', ')}`;
}

/** Every number of the settings. */
export function settingsText({ questions, freeResponsePoints, worksheet }: SetupSettings): string {
  return dotted(
    questions !== undefined && countText(questions, 'question'),
    freeResponsePoints !== undefined && `One total of ${freeResponsePoints}`,
    worksheet && worksheetText(worksheet)
  );
}

/** What is set, in a few words. Empty for the default setup. */
export function setupText({ year, questions, freeResponsePoints, worksheet }: Setup): string {
  const settings = [
    settingsText({ questions }),
    freeResponsePoints !== undefined && 'One total',
    worksheet && 'Worksheet'
  ].filter(Boolean);
  // The title bar has room for one line.
  const noun = settings.length < 2 ? ' format' : '';
  return dotted(year !== DEFAULT_YEAR && yearText(year) + noun, ...settings);
}
