import { EXAMS, examWithId } from '../src/data/catalog';
import { formatOf } from '../src/lib/format';
import { predict } from '../src/lib/score';

export const formatFor = (examId) => formatOf(examWithId(examId));

/** Every bundled format, named for a test's title. */
export const FORMATS = EXAMS.map((exam) => ({ name: exam.name, ...formatOf(exam) }));

export function rawFrom(format, values) {
  return Object.fromEntries(format.sections.map(({ id }, index) => [id, values[index] ?? 0]));
}

let made = 0;

/** A record as the app would save it. */
export function savedTest(examId, values, takenOn = '2027-01-04', changes = {}) {
  const format = formatFor(examId);
  const raw = rawFrom(format, values);
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    examId,
    takenOn,
    raw,
    ...predict(format, raw),
    formatYear: '2025-26',
    createdAt: 1_799_000_000_000 + made,
    updatedAt: 1_799_000_000_000 + made,
    ...changes
  };
}
