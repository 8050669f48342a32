import { ENGLISH } from './exams/english';
import { HISTORY } from './exams/history';
import { MATH_AND_CS } from './exams/mathAndCs';
import { SCIENCES } from './exams/sciences';
import { SOCIAL_SCIENCES } from './exams/socialSciences';
import type { Exam } from './types';

export const EXAMS: readonly Exam[] = [
  ...MATH_AND_CS,
  ...SCIENCES,
  ...SOCIAL_SCIENCES,
  ...HISTORY,
  ...ENGLISH
];

const examsById = new Map(EXAMS.map((exam) => [exam.id, exam]));

/** For an id from outside: a link or a stored record. */
export function findExam(id: string): Exam | undefined {
  return examsById.get(id);
}

/** For an id that has already been checked. */
export function examWithId(id: string): Exam {
  const exam = findExam(id);
  if (!exam) throw new Error(`No exam has the id ${id}`);
  return exam;
}

/** Courses that the app does not cover, under names that search could take for one that it does. */
export const LOOKALIKE_COURSES = ['computer science a', 'comp sci a', 'cs a', 'physics b', 'art'];
