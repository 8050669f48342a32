import AsyncStorage from '@react-native-async-storage/async-storage';

type StorageKey = 'tests' | 'tests.unreadable' | 'examPrefs' | 'settings';

export type Device = {
  read: (key: StorageKey) => Promise<string | null>;
  write: (key: StorageKey, text: string) => Promise<void>;
  remove: (key: StorageKey) => Promise<void>;
};

const device: Device = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key)
};

/** How a job ended: `full` is our size limit, `gone` and `changed` another tab's doing. */
export type Outcome = 'done' | 'failed' | 'deviceFull' | 'blocked' | 'full' | 'gone' | 'changed';

/** Browsers name the cause. On a phone it is in the system's message. */
function causeOf(error: unknown): Outcome {
  if (/QuotaExceededError|disk is full|No space left/.test(`${error}`)) return 'deviceFull';
  return /SecurityError/.test(`${error}`) ? 'blocked' : 'failed';
}

let queue: Promise<Outcome> = Promise.resolve('done');

/** The only way to storage. Jobs run one at a time, so none overwrites another's change. */
export function enqueue(job: (device: Device) => Promise<Outcome | void>): Promise<Outcome> {
  queue = queue.then(() => job(device)).then((outcome) => outcome ?? 'done', causeOf);
  return queue;
}
