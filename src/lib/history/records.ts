import { DEFAULT_YEAR } from '../../data/builders';
import { examWithId } from '../../data/catalog';
import type {
  Day,
  Exam,
  Format,
  SetupSettings,
  PracticeTest,
  RawScores,
  Section,
  Setup
} from '../../data/types';
import type { Draft } from '../draft/draft';
import {
  canTotal,
  DEFAULT_SETUP,
  formatOf,
  ofKind,
  sectionsOf,
  TOTAL_ID,
  yearsOf
} from '../setup/format';
import { keptLabel } from '../labels';
import { isOrdinary, tidied } from '../setup/setup';
import { predict, rawOf } from '../score/score';

/** What a record takes from the paper: its settings, the rows done and what they give. */
function scored(
  exam: Exam,
  setup: Setup,
  values: RawScores
): Pick<PracticeTest, 'raw' | 'composite' | 'scoreLow' | 'scoreHigh' | 'formatYear' | 'paper'> {
  const format = formatOf(exam, setup);
  const raw = Object.fromEntries(format.sections.map(({ id }) => [id, rawOf(values, id)]));
  const paper = isOrdinary(setup.paper) ? undefined : setup.paper;
  return { raw, ...predict(format, raw), formatYear: setup.year, paper };
}

export function newTest(draft: Draft, id: string, takenOn: Day, now: number): PracticeTest {
  return {
    id,
    examId: draft.exam.id,
    takenOn,
    label: keptLabel(draft.label) || undefined,
    ...scored(draft.exam, draft.setup, draft.raw),
    createdAt: now,
    updatedAt: now
  };
}

function without<Value>(
  names: readonly string[],
  fields: Readonly<Record<string, Value>> = {}
): Record<string, Value> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

const SETUP_FIELDS: (keyof SetupSettings)[] = [
  'questions',
  'freeResponsePoints',
  'leftOut',
  'worksheet'
];

/** Fields and sections that this release does not know stay in the record. */
function rescored(test: PracticeTest, setup: Setup, values: RawScores, now: number): PracticeTest {
  const exam = examWithId(test.examId);
  const result = scored(exam, setup, values);
  const knownIds = [
    TOTAL_ID,
    ...Object.values(exam.formats).flatMap((rows) => rows.map(({ id }) => id))
  ];
  const paper = { ...without<unknown>(SETUP_FIELDS, test.paper), ...result.paper };
  return {
    ...test,
    ...result,
    raw: { ...result.raw, ...without(knownIds, test.raw) },
    paper: isOrdinary(paper) ? undefined : paper,
    formatYear: setup.year === setupOf(test)?.year ? test.formatYear : setup.year,
    updatedAt: now
  };
}

export function editedTest(
  test: PracticeTest,
  draft: Draft,
  takenOn: Day,
  now: number
): PracticeTest {
  return {
    ...rescored(test, draft.setup, draft.raw, now),
    takenOn,
    label: keptLabel(draft.label) || undefined
  };
}

/**
 * The paper that a test was saved on, unless this release cannot rebuild it. A record holds no
 * maxima, so one from a year that is not bundled counts as having the default year's sections only
 * if its ids match and its inputs still give its stored composite.
 */
export function setupOf(test: PracticeTest): Setup | undefined {
  const exam = examWithId(test.examId);
  const year = yearsOf(exam).find((known) => known === test.formatYear);
  if (year && !test.paper) return { year, paper: {} };

  const setup = { year: year ?? DEFAULT_YEAR, paper: test.paper ?? {} };
  if (setup.paper.freeResponsePoints && !canTotal(exam, setup.year)) return undefined;
  const format = formatOf(exam, setup);
  const { sections } = format;
  const fits =
    sections.length > 0 &&
    sections.every(({ id, maxRaw }) => id in test.raw && rawOf(test.raw, id) <= maxRaw) &&
    (year !== undefined ||
      (Object.keys(test.raw).length === sections.length &&
        predict(format, test.raw).composite === test.composite));
  return fits ? tidied(exam, setup) : undefined;
}

export function formatOfTest(test: PracticeTest): Format | undefined {
  const setup = setupOf(test);
  return setup && formatOf(examWithId(test.examId), setup);
}

export function isPart({ paper }: PracticeTest): boolean {
  return (paper?.leftOut?.length ?? 0) > 0;
}

/** The kind of row in which a test has nothing at all, which more often means "not done". */
export function blankKind(test: PracticeTest): Section['kind'] | undefined {
  const sections = formatOfTest(test)?.sections ?? [];
  const blank = (['mc', 'fr'] as const).filter((kind) =>
    ofKind(kind, sections).every(({ id }) => rawOf(test.raw, id) === 0)
  );
  const [kind] = blank;
  return blank.length === 1 && kind && ofKind(kind, sections).length > 0 ? kind : undefined;
}

/** The test as a part of the exam, without its rows of this kind. */
export function leavingOut(test: PracticeTest, kind: Section['kind'], now: number): PracticeTest {
  const exam = examWithId(test.examId);
  const setup = setupOf(test) ?? DEFAULT_SETUP;
  const leftOut = [
    ...(setup.paper.leftOut ?? []),
    ...ofKind(kind, sectionsOf(exam, setup)).map(({ id }) => id)
  ];
  return rescored(
    test,
    tidied(exam, { ...setup, paper: { ...setup.paper, leftOut } }),
    test.raw,
    now
  );
}

/** The inputs of a test whose format is not known, and so neither are its maxima. */
export function bareInputs(test: PracticeTest): { name: string; value: string }[] {
  const { sections } = formatOf(examWithId(test.examId));
  return Object.entries(test.raw).map(([id, value]) => ({
    name: sections.find((section) => section.id === id)?.name ?? id.toUpperCase(),
    value: `${value}`
  }));
}
