import { create } from 'zustand';
import type { PracticeTest } from '../data/types';
import { inDateOrder } from '../lib/history/history';
import { isTest, parseJson } from './shapes';
import { enqueue, type Device, type Outcome } from './storage';

/** Android writes a value above about 2 MB and then cannot read it back. */
export const MAX_STORED_BYTES = 1_800_000;

type SavedTests = {
  /** The stored text, to tell whether a re-read brings anything new. */
  text: string | null;
  /** All that is stored. What this release cannot use is written back untouched. */
  records: readonly unknown[];
  /** The usable records, oldest first. */
  tests: readonly PracticeTest[];
  hasReadFailed: boolean;
  hasSetAside: boolean;
};

export const useSavedTests = create<SavedTests>(() => ({
  text: null,
  records: [],
  tests: [],
  hasReadFailed: false,
  hasSetAside: false
}));

export function findTest(id: string): PracticeTest | undefined {
  return useSavedTests.getState().tests.find((test) => test.id === id);
}

/** Oldest first. */
export function testsOf(examId: string): PracticeTest[] {
  return useSavedTests.getState().tests.filter((test) => test.examId === examId);
}

function show(text: string | null, records: readonly unknown[]): void {
  const checked = new Set<unknown>(useSavedTests.getState().tests);
  const usable = records.filter(
    (record): record is PracticeTest => checked.has(record) || isTest(record)
  );
  const onePerId = new Map(usable.map((test) => [test.id, test]));
  const tests = inDateOrder([...onePerId.values()]);
  useSavedTests.setState({ text, records, tests, hasReadFailed: false });
}

/** Copies text that is not a list of tests to where no save will overwrite it. */
async function setAside(device: Device, text: string): Promise<void> {
  const earlier = await device.read('tests.unreadable');
  const parsed = parseJson(earlier ?? '[]');
  const kept: unknown[] = Array.isArray(parsed) ? parsed : [earlier];
  await device.write('tests.unreadable', JSON.stringify([...new Set([...kept, text])]));
  show(text, []);
  useSavedTests.setState({ hasSetAside: true });
}

async function reread(device: Device): Promise<SavedTests> {
  try {
    const text = await device.read('tests');
    if (text === useSavedTests.getState().text) {
      useSavedTests.setState({ hasReadFailed: false });
    } else {
      const records = parseJson(text ?? '[]');
      if (Array.isArray(records)) show(text, records);
      else await setAside(device, text ?? '');
    }
    return useSavedTests.getState();
  } catch (error) {
    useSavedTests.setState({ hasReadFailed: true });
    throw error;
  }
}

async function write(device: Device, records: unknown[], maxBytes?: number): Promise<Outcome> {
  const text = JSON.stringify(records);
  if (maxBytes && new TextEncoder().encode(text).length > maxBytes) return 'full';
  await device.write('tests', text);
  show(text, records);
  return 'done';
}

export function loadTests(): Promise<Outcome> {
  return enqueue(async (device) => void (await reread(device)));
}

export function addTest(test: PracticeTest): Promise<Outcome> {
  return enqueue(async (device) => {
    const { records } = await reread(device);
    return write(device, [...records, test], MAX_STORED_BYTES);
  });
}

/** Refuses to overwrite a version of the test that the editor has not seen. */
export function updateTest(changed: PracticeTest, seen: PracticeTest): Promise<Outcome> {
  return enqueue(async (device) => {
    const { records, tests } = await reread(device);
    const test = tests.find((candidate) => candidate.id === changed.id);
    if (!test) return 'gone';
    if (test.updatedAt !== seen.updatedAt) return 'changed';
    return write(
      device,
      records.map((record) => (record === test ? changed : record))
    );
  });
}

export function deleteTest(id: string): Promise<Outcome> {
  return enqueue(async (device) => {
    const { records, tests } = await reread(device);
    const test = tests.find((candidate) => candidate.id === id);
    return test
      ? write(
          device,
          records.filter((record) => record !== test)
        )
      : 'done';
  });
}

export async function eraseTests(device: Device): Promise<void> {
  await device.remove('tests.unreadable');
  await device.remove('tests');
  useSavedTests.setState(useSavedTests.getInitialState());
}

/** Unreadable text stays under `tests` until Home has told of it, so a restart cannot skip that. */
export function clearUnreadable(): Promise<Outcome> {
  return enqueue(async (device) => {
    const { text } = await reread(device);
    if (Array.isArray(parseJson(text ?? '[]'))) return;
    await device.remove('tests');
    show(null, []);
  });
}

export function dismissSetAside(): void {
  useSavedTests.setState({ hasSetAside: false });
}
