import type { ExamFormat, ExamGroup, Fraction, Section } from './types';

export const FORMAT_YEAR = '2025-26';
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

type ExamFacts = Omit<ExamFormat, 'group' | 'formatYear' | 'closeMargin'> &
  Partial<Pick<ExamFormat, 'formatYear' | 'closeMargin'>>;

export function examsIn(group: ExamGroup, exams: ExamFacts[]): ExamFormat[] {
  return exams.map((facts) => ({
    group,
    formatYear: FORMAT_YEAR,
    closeMargin: CLOSE_MARGIN,
    ...facts
  }));
}
