import { DEFAULT_YEAR, FORMAT_YEARS, freeResponse, withQuestions } from '../../data/builders';
import type {
  CutoffTable,
  Exam,
  Format,
  FormatYear,
  SetupSettings,
  Section,
  Setup,
  Worksheet
} from '../../data/types';
import { commonUnits, TENTHS_IN_FULL_MARKS, toTenths, worthOf } from '../score/units';

export const TOTAL_ID = 'fr';
export const DEFAULT_SETUP: Setup = { year: DEFAULT_YEAR, paper: {} };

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

/** The questions or points that these rows are out of. */
export function countOf(rows: readonly Section[]): number {
  return rows.reduce((sum, { maxRaw }) => sum + maxRaw, 0);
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

/** The same for the same task. Two format years can use one id for different tasks. */
export function sectionKey({ id, name }: Section): string {
  return `${id} ${name}`;
}

/** Every row of a paper, done or not. */
export function sectionsOf(exam: Exam, { year, paper }: Setup): readonly Section[] {
  const published = publishedSections(exam, year);
  const rows = paper.questions ? withQuestions(paper.questions, published) : published;
  if (!paper.freeResponsePoints) return rows;
  const { sections, fullWorth } = commonUnits(ofKind('fr', rows));
  return [
    ...ofKind('mc', rows),
    freeResponse(TOTAL_ID, 'Free response', paper.freeResponsePoints, [
      worthOf(sections),
      fullWorth
    ])
  ];
}

function estimatedTable({
  cutoffs: { s2, s3, s4, s5 },
  closeMargin,
  cutoffRange
}: Exam): CutoffTable {
  return {
    top: TENTHS_IN_FULL_MARKS,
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

function settingsKey({ questions, freeResponsePoints, leftOut, worksheet }: SetupSettings): string {
  return [questions, freeResponsePoints, leftOut, worksheet?.total, worksheet?.cutoffs].join(' ');
}

const knownFormats = new Map<string, Format>();

/** The same paper always gives the same object, so formats can be compared by identity. */
export function formatOf(exam: Exam, setup: Setup = DEFAULT_SETUP): Format {
  const key = `${exam.id} ${setup.year} ${settingsKey(setup.paper)}`;
  let format = knownFormats.get(key);
  if (!format) {
    const { leftOut = [], worksheet } = setup.paper;
    const rows = sectionsOf(exam, setup);
    format = {
      sections: rows.filter(({ id }) => !leftOut.includes(id)),
      leftOut: rows.filter(({ id }) => leftOut.includes(id)),
      table: worksheet ? worksheetTable(worksheet) : estimatedTable(exam)
    };
    knownFormats.set(key, format);
  }
  return format;
}
