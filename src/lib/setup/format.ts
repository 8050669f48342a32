import { DEFAULT_YEAR, FORMAT_YEARS, freeResponse, withQuestions } from '../../data/builders';
import type {
  CutoffTable,
  Exam,
  Format,
  FormatYear,
  Section,
  Setup,
  Worksheet
} from '../../data/types';
import { commonUnits, reduced, TENTHS_IN_FULL, toTenths, worthOf } from '../score/units';

export const TOTAL_ID = 'fr';
export const DEFAULT_SETUP: Setup = { year: DEFAULT_YEAR };

export function yearsOf(exam: Exam): FormatYear[] {
  return FORMAT_YEARS.filter((year) => year in exam.formats);
}

function publishedSections(exam: Exam, year: FormatYear): readonly Section[] {
  const sections = exam.formats[year];
  if (!sections) throw new Error(`${exam.name} has no ${year} format`);
  return sections;
}

export function ofKind(kind: Section['kind'], sections: readonly Section[]): Section[] {
  return sections.filter((section) => section.kind === kind);
}

/** The questions or points that these sections are out of. */
export function countOf(sections: readonly Section[]): number {
  return sections.reduce((sum, { maxRaw }) => sum + maxRaw, 0);
}

/** The questions or points of one kind in the published exam. */
export function publishedCount(exam: Exam, year: FormatYear, kind: Section['kind']): number {
  return countOf(ofKind(kind, publishedSections(exam, year)));
}

/** One total can stand for several tasks only if all their points are worth the same. */
export function canTotal(exam: Exam, year: FormatYear): boolean {
  const { sections } = commonUnits(ofKind('fr', publishedSections(exam, year)));
  return sections.length > 1 && new Set(sections.map(({ unitValue }) => unitValue)).size === 1;
}

/** The same for the same section. Two format years can use one id for different tasks. */
export function sectionKey({ id, name }: Section): string {
  return `${id} ${name}`;
}

function withOneTotal(points: number, sections: readonly Section[]): Section[] {
  const tasks = commonUnits(ofKind('fr', sections));
  return [
    ...ofKind('mc', sections),
    freeResponse(TOTAL_ID, 'Free response', points, [worthOf(tasks.sections), tasks.fullWorth])
  ];
}

/** Multiple choice is worth `part` of `whole`. The tasks share the rest in their usual proportions. */
function reweighted(part: number, whole: number, sections: readonly Section[]): Section[] {
  const tasks = commonUnits(ofKind('fr', sections));
  return sections.map((section) => {
    const [top, bottom] = section.exactWeight;
    const exactWeight =
      section.kind === 'mc'
        ? reduced(part, whole)
        : reduced(top * tasks.fullWorth * (whole - part), bottom * worthOf(tasks.sections) * whole);
    return { ...section, exactWeight, weight: exactWeight[0] / exactWeight[1] };
  });
}

function sectionsOf(exam: Exam, setup: Setup): readonly Section[] {
  const { year, questions, freeResponsePoints, worksheet } = setup;
  let sections = publishedSections(exam, year);
  if (questions) sections = withQuestions(questions, sections);
  if (freeResponsePoints) sections = withOneTotal(freeResponsePoints, sections);
  return worksheet?.multipleChoice
    ? reweighted(worksheet.multipleChoice, worksheet.total, sections)
    : sections;
}

function estimatedTable({
  cutoffs: { s2, s3, s4, s5 },
  closeMargin,
  cutoffRange
}: Exam): CutoffTable {
  return {
    top: TENTHS_IN_FULL,
    cutoffs: { s2: toTenths(s2), s3: toTenths(s3), s4: toTenths(s4), s5: toTenths(s5) },
    margin: toTenths(closeMargin),
    unit: { name: 'composite point', points: 10 },
    ranges: cutoffRange
  };
}

function worksheetTable({ total, cutoffs: [s2, s3, s4, s5] }: Worksheet): CutoffTable {
  return {
    top: total,
    cutoffs: { s2, s3, s4, s5 },
    margin: 0,
    unit: { name: 'worksheet point', points: 1 }
  };
}

/** The same for the same setup. */
export function setupKey({ year, questions, freeResponsePoints, worksheet: sheet }: Setup): string {
  return [
    year,
    questions,
    freeResponsePoints,
    sheet?.total,
    sheet?.multipleChoice,
    sheet?.cutoffs
  ].join(' ');
}

const knownFormats = new Map<string, Format>();

function skipping({ sections, table }: Format, ids: readonly string[]): Format {
  return {
    sections: sections.filter(({ id }) => !ids.includes(id)),
    skipped: sections.filter(({ id }) => ids.includes(id)),
    table
  };
}

/**
 * The same arguments give the same object, so formats can be compared by identity. A setup's
 * sections are the same objects whichever are skipped.
 */
export function formatOf(
  exam: Exam,
  setup: Setup = DEFAULT_SETUP,
  skippedIds: readonly string[] = []
): Format {
  const key = `${exam.id} ${setupKey(setup)} ${skippedIds}`;
  let format = knownFormats.get(key);
  if (!format) {
    format =
      skippedIds.length > 0
        ? skipping(formatOf(exam, setup), skippedIds)
        : {
            sections: sectionsOf(exam, setup),
            skipped: [],
            table: setup.worksheet ? worksheetTable(setup.worksheet) : estimatedTable(exam)
          };
    knownFormats.set(key, format);
  }
  return format;
}
