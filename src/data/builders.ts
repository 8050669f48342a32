import type { Exam, ExamGroup, FormatYear, Fraction, Section } from './types';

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

type ExamFacts = Omit<Exam, 'group' | 'closeMargin'>;

export function examsIn(group: ExamGroup, exams: ExamFacts[]): Exam[] {
  return exams.map((facts) => ({ group, closeMargin: CLOSE_MARGIN, ...facts }));
}
