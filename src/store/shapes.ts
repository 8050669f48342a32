import * as v from 'valibot';
import { FORMAT_YEARS } from '../data/builders';
import { EXAMS, findExam } from '../data/catalog';
import type { ExamPref, PracticeTest, Settings } from '../data/types';
import { isDay } from '../lib/dates';
import { SETUP_LIMITS } from '../lib/setup/setup';
import { DEFAULT_GOAL, GOALS } from '../lib/plan/plan';

export type JsonObject = Record<string, unknown>;

const ScoreShape = v.picklist([1, 2, 3, 4, 5]);

const wholeNumberIn = ([least, most]: readonly [number, number]): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

const CutoffShape = wholeNumberIn([1, SETUP_LIMITS.worksheetTotal[1]]);

const SetupShape = v.object({
  questions: v.optional(wholeNumberIn(SETUP_LIMITS.questions)),
  freeResponsePoints: v.optional(wholeNumberIn(SETUP_LIMITS.freeResponsePoints)),
  leftOut: v.optional(v.array(v.string())),
  worksheet: v.optional(
    v.pipe(
      v.object({
        total: wholeNumberIn(SETUP_LIMITS.worksheetTotal),
        multipleChoice: v.optional(CutoffShape),
        cutoffs: v.strictTuple([CutoffShape, CutoffShape, CutoffShape, CutoffShape])
      }),
      v.check(
        ({ total, multipleChoice = 0, cutoffs: [s2, s3, s4, s5] }) =>
          s2 < s3 && s3 < s4 && s4 < s5 && s5 <= total && multipleChoice < total
      )
    )
  )
});

const TestShape = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  examId: v.pipe(
    v.string(),
    v.check((id) => findExam(id) !== undefined)
  ),
  takenOn: v.pipe(v.string(), v.check(isDay)),
  label: v.optional(v.string()),
  raw: v.record(v.string(), v.pipe(v.number(), v.integer(), v.minValue(0))),
  composite: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  scoreLow: ScoreShape,
  scoreHigh: ScoreShape,
  formatYear: v.string(),
  paper: v.optional(SetupShape),
  createdAt: v.number(),
  updatedAt: v.number()
});

const PrefShape = v.object({
  goal: v.fallback(v.picklist(GOALS), DEFAULT_GOAL),
  lastOpenedAt: v.fallback(v.number(), 0),
  formatYear: v.fallback(v.optional(v.picklist(FORMAT_YEARS)), undefined)
});

const SettingsShape = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  weekStart: v.fallback(v.picklist(['mon', 'sun']), 'mon'),
  planRoute: v.fallback(v.optional(v.picklist(['fewest', 'balanced'])), undefined)
});

const JsonText = v.pipe(v.string(), v.parseJson());

/** Undefined for text that is not JSON. */
export function parseJson(text: string | null): unknown {
  const parsed = v.safeParse(JsonText, text);
  return parsed.success ? parsed.output : undefined;
}

export function objectOrEmpty(value: unknown): JsonObject {
  return typeof value === 'object' && !Array.isArray(value) ? { ...value } : {};
}

export function isTest(record: unknown): record is PracticeTest {
  return v.is(TestShape, record) && record.scoreLow <= record.scoreHigh;
}

export function prefFrom(stored: JsonObject, examId: string): ExamPref {
  return { examId, ...v.parse(PrefShape, objectOrEmpty(stored[examId])) };
}

export function prefsFrom(stored: JsonObject): ExamPref[] {
  return EXAMS.filter(({ id }) => id in stored).map(({ id }) => prefFrom(stored, id));
}

export function settingsFrom(stored: JsonObject): Settings {
  return v.parse(SettingsShape, stored);
}
