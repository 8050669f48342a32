import { create } from 'zustand';
import { DEFAULT_YEAR } from '../data/builders';
import type { Exam, ExamPref, FormatYear, Goal, PlanRoute, Settings } from '../data/types';
import { DEFAULT_GOAL, DEFAULT_ROUTE } from '../lib/plan/plan';
import {
  objectOrEmpty,
  parseJson,
  prefFrom,
  prefsFrom,
  settingsFrom,
  type JsonObject
} from './shapes';
import { enqueue, type Device, type Outcome } from './storage';

type Preferences = { examPrefs: readonly ExamPref[]; settings: Settings };
type Key = keyof Preferences;

const KEYS: readonly Key[] = ['settings', 'examPrefs'];

export const usePreferences = create<Preferences>(() => ({
  examPrefs: [],
  settings: settingsFrom({})
}));

export function prefOf(
  { examPrefs }: Pick<Preferences, 'examPrefs'>,
  examId: string
): ExamPref | undefined {
  return examPrefs.find((pref) => pref.examId === examId);
}

export function rememberedYear(
  preferences: Pick<Preferences, 'examPrefs'>,
  { id, formats }: Exam
): FormatYear {
  const year = prefOf(preferences, id)?.formatYear;
  return year && year in formats ? year : DEFAULT_YEAR;
}

export function useGoal(examId: string): Goal {
  return usePreferences((preferences) => prefOf(preferences, examId)?.goal ?? DEFAULT_GOAL);
}

export function usePlanRoute(): PlanRoute {
  return usePreferences(({ settings }) => settings.planRoute ?? DEFAULT_ROUTE);
}

function shown(key: Key): JsonObject {
  const { settings, examPrefs } = usePreferences.getState();
  return key === 'settings'
    ? settings
    : Object.fromEntries(examPrefs.map((pref) => [pref.examId, pref]));
}

function show(key: Key, stored: JsonObject): void {
  usePreferences.setState(
    key === 'settings' ? { settings: settingsFrom(stored) } : { examPrefs: prefsFrom(stored) }
  );
}

async function reread(device: Device, key: Key): Promise<JsonObject> {
  const stored = objectOrEmpty(parseJson(await device.read(key)));
  show(key, stored);
  return stored;
}

/** Merges into what is stored, so that fields this release does not know are kept. */
function merge(key: Key, changesTo: (stored: JsonObject) => JsonObject): Promise<Outcome> {
  return enqueue(async (device) => {
    const stored = await reread(device, key).catch((error: unknown) => {
      // Where storage is blocked there is nothing to roll back to, so the choice holds in memory.
      show(key, { ...shown(key), ...changesTo(shown(key)) });
      throw error;
    });
    const merged = { ...stored, ...changesTo(stored) };
    await device.write(key, JSON.stringify(merged));
    show(key, merged);
  });
}

export function loadPreferences(): Promise<Outcome[]> {
  return Promise.all(
    KEYS.map((key) => enqueue(async (device) => void (await reread(device, key))))
  );
}

export function changeSettings(changes: Partial<Settings>): Promise<Outcome> {
  return merge('settings', (stored) => ({ ...settingsFrom({}), ...stored, ...changes }));
}

export function changeExamPref(
  examId: string,
  changes: Partial<Omit<ExamPref, 'examId'>>
): Promise<Outcome> {
  return merge('examPrefs', (stored) => ({
    [examId]: { ...prefFrom(stored, examId), ...objectOrEmpty(stored[examId]), ...changes }
  }));
}

export async function erasePreferences(device: Device): Promise<void> {
  for (const key of KEYS) {
    await device.remove(key);
    show(key, {});
  }
}
