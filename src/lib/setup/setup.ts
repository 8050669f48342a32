import type { Exam, FormatYear, SetupSettings, Section, Setup } from '../../data/types';
import { canTotal, ofKind, publishedCount, sectionsOf, sectionKey } from './format';

export const SETUP_LIMITS = {
  questions: [5, 150],
  freeResponsePoints: [1, 200],
  worksheetTotal: [20, 300]
} as const;

export function isOrdinary(paper: SetupSettings): boolean {
  return Object.keys(paper).length === 0;
}

/** Drops whatever equals the default, so that one paper has one spelling. */
export function tidied(exam: Exam, { year, paper }: Setup): Setup {
  const { questions, freeResponsePoints, worksheet } = paper;
  const leftOut = sectionsOf(exam, { year, paper })
    .map(({ id }) => id)
    .filter((id) => paper.leftOut?.includes(id));
  return {
    year,
    paper: {
      ...(questions && questions !== publishedCount(exam, year, 'mc') && { questions }),
      ...(freeResponsePoints && { freeResponsePoints }),
      ...(leftOut.length > 0 && { leftOut }),
      ...(worksheet && { worksheet: { total: worksheet.total, cutoffs: worksheet.cutoffs } })
    }
  };
}

/** The ids left out once the rows change. A new task is left out only if all of its kind were. */
export function stillLeftOut(
  before: readonly Section[],
  leftOut: readonly string[],
  after: readonly Section[]
): string[] {
  return after
    .filter((row) => {
      const same = before.filter((earlier) => sectionKey(earlier) === sectionKey(row));
      return (same.length > 0 ? same : ofKind(row.kind, before)).every(({ id }) =>
        leftOut.includes(id)
      );
    })
    .map(({ id }) => id);
}

/** The same paper in another format year, as far as its settings apply there. */
export function inYear(exam: Exam, setup: Setup, year: FormatYear): Setup {
  const paper = { ...setup.paper, ...(!canTotal(exam, year) && { freeResponsePoints: undefined }) };
  const leftOut = stillLeftOut(
    sectionsOf(exam, setup),
    paper.leftOut ?? [],
    sectionsOf(exam, { year, paper })
  );
  return tidied(exam, { year, paper: { ...paper, leftOut } });
}
