import type { Exam, ExamGroup, FormatYear, Fraction, Section } from './types';

export const FORMAT_YEARS: readonly FormatYear[] = ['2025-26', '2026-27'];
export const DEFAULT_YEAR: FormatYear = '2025-26';
const CLOSE_MARGIN = 2;

export function freeResponse(id: string, name: string, maxRaw: number, share: Fraction): Section {
  const weight = share[0] / share[1];
  return { id, name, kind: 'fr', unitLabel: 'points', maxRaw, weight, exactWeight: share };
}

export function multipleChoice(maxRaw: number, share: Fraction): Section {
  return {
    ...freeResponse('mc', 'Multiple choice', maxRaw, share),
    kind: 'mc',
    unitLabel: 'correct'
  };
}

export function withQuestions(maxRaw: number, sections: readonly Section[]): Section[] {
  return sections.map((section) => (section.kind === 'mc' ? { ...section, maxRaw } : section));
}

type ExamFacts = Omit<Exam, 'group' | 'closeMargin'>;

export function examsIn(group: ExamGroup, exams: ExamFacts[]): Exam[] {
  return exams.map((facts) => ({ group, closeMargin: CLOSE_MARGIN, ...facts }));
}
