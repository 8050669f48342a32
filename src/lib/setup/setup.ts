import type { Exam, Setup, SetupSettings } from '../../data/types';
import { publishedCount } from './format';

export const SETUP_LIMITS = {
  questions: [5, 150],
  freeResponsePoints: [1, 200],
  worksheetTotal: [20, 300]
} as const;

export function hasSettings({
  questions,
  freeResponsePoints,
  worksheet
}: SetupSettings = {}): boolean {
  return Boolean(questions ?? freeResponsePoints ?? worksheet);
}

/** Drops whatever equals the default or is no setting, so that one setup has one spelling. */
export function tidied(
  exam: Exam,
  { year, questions, freeResponsePoints, worksheet }: Setup
): Setup {
  const setup: Setup = { year };
  if (questions && questions !== publishedCount(exam, year, 'mc')) setup.questions = questions;
  if (freeResponsePoints) setup.freeResponsePoints = freeResponsePoints;
  if (worksheet) {
    const { total, multipleChoice, cutoffs } = worksheet;
    setup.worksheet = { total, ...(multipleChoice && { multipleChoice }), cutoffs };
  }
  return setup;
}
