import type { Exam, Format, FormatYear, Section, Setup } from '../../data/types';
import { formatOf, ofKind, publishedCount, TOTAL_ID } from './format';
import { countText, dotted } from '../wording';

export const KIND_NAMES: Record<Section['kind'], string> = {
  mc: 'Multiple choice',
  fr: 'Free response'
};

export const WHOLE_EXAM = 'Whole exam';
export const REST_ASSUMED = 'If the rest goes as well';

export function yearText(year: string): string {
  return year === '2026-27' ? 'May 2027' : year.replace('-', '–');
}

export function yearChoiceText(exam: Exam, year: FormatYear): string {
  return `${yearText(year)}\n${countText(publishedCount(exam, year, 'mc'), 'question')}`;
}

export function partsText({ sections, leftOut }: Format): string {
  const [first, second] = sections;
  if (!first || leftOut.length === 0) return WHOLE_EXAM;
  const isOneKind = ofKind(first.kind, sections).length === sections.length;
  if (isOneKind && ofKind(first.kind, leftOut).length === 0)
    return `${KIND_NAMES[first.kind]} only`;
  return second
    ? `${sections.length} of ${sections.length + leftOut.length} sections`
    : `${first.name} only`;
}

function questionsText({ paper: { questions, leftOut } }: Setup): string | false {
  return questions !== undefined && !leftOut?.includes('mc') && countText(questions, 'question');
}

/** The settings other than the parts done, where they differ from the default and apply. */
export function settingsText(setup: Setup): string {
  const { freeResponsePoints, leftOut, worksheet } = setup.paper;
  return dotted(
    questionsText(setup),
    freeResponsePoints !== undefined &&
      !leftOut?.includes(TOTAL_ID) &&
      countText(freeResponsePoints, 'free-response point'),
    worksheet && 'Worksheet cutoffs'
  );
}

export function setupText(exam: Exam, setup: Setup): string {
  return dotted(partsText(formatOf(exam, setup)), settingsText(setup));
}

/** For the title bar's one line. One total shows in its own row. */
export function briefSetupText(exam: Exam, setup: Setup): string {
  const { leftOut, questions, worksheet } = setup.paper;
  const isCrowded = !leftOut && questions && worksheet;
  return dotted(
    !isCrowded && partsText(formatOf(exam, setup)),
    questionsText(setup),
    worksheet && 'Worksheet'
  );
}
