import { EXAMS, examWithId } from '../src/data/catalog';
import { formatOf, yearsOf } from '../src/lib/setup/format';
import { predict } from '../src/lib/score/score';

export const formatFor = (examId, { leftOut, ...settings } = {}, year = '2025-26') =>
  formatOf(examWithId(examId), { ...settings, year }, leftOut);

/** Every bundled format, named for a test's title. */
export const FORMATS = EXAMS.flatMap((exam) =>
  yearsOf(exam).map((year) => ({
    name: `${exam.name} ${year}`,
    exam,
    year,
    ...formatOf(exam, { year })
  }))
);

export function rawFrom(format, values) {
  return Object.fromEntries(format.sections.map(({ id }, index) => [id, values[index] ?? 0]));
}

/** `values` follow the setup's sections, and null skips one. */
export function testFrom(examId, values, settings = {}, year = '2025-26') {
  const rows = formatFor(examId, settings, year).sections;
  const leftOut = rows.filter((_, index) => values[index] === null).map(({ id }) => id);
  const paper = { ...settings, ...(leftOut.length > 0 && { leftOut }) };
  const format = formatFor(examId, paper, year);
  return {
    paper,
    format,
    raw: rawFrom(
      format,
      values.filter((value) => value !== null)
    )
  };
}

let made = 0;

/** A record as the app would save it. */
export function savedTest(
  examId,
  values,
  takenOn = '2027-01-04',
  { paper: settings, year = '2025-26', ...changes } = {}
) {
  const { paper, format, raw } = testFrom(examId, values, settings, year);
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    examId,
    takenOn,
    raw,
    ...predict(format, raw),
    formatYear: year,
    ...(Object.keys(paper).length > 0 && { paper }),
    createdAt: 1_799_000_000_000 + made,
    updatedAt: 1_799_000_000_000 + made,
    ...changes
  };
}
