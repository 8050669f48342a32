import { examWithId } from '../src/data/catalog';
import { predict } from '../src/lib/score';

export function rawFrom(exam, values) {
  return Object.fromEntries(exam.sections.map(({ id }, index) => [id, values[index] ?? 0]));
}

let made = 0;

/** A record as the app would save it. */
export function savedTest(examId, values, takenOn = '2027-01-04', changes = {}) {
  const exam = examWithId(examId);
  const raw = rawFrom(exam, values);
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    examId,
    takenOn,
    raw,
    ...predict(exam, raw),
    formatYear: exam.formatYear,
    createdAt: 1_799_000_000_000 + made,
    updatedAt: 1_799_000_000_000 + made,
    ...changes
  };
}
