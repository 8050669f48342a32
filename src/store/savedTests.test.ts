import storage from '../../testing/memoryStorage';
import { savedTest } from '../../testing/examples';
import { install, restart } from '../../testing/restart';
import { eraseAllData, loadAllData } from './allData';
import {
  addTest,
  clearUnreadable,
  deleteTest,
  MAX_STORED_BYTES,
  updateTest,
  useSavedTests
} from './savedTests';
import { reportDeletion, useToast } from './toast';

const [first, second, third] = [10, 20, 30].map((correct) => savedTest('biology', [correct]));
const shown = () => useSavedTests.getState();

test('after a failed read, a save is refused until a read succeeds, and then keeps the history', async () => {
  install({ tests: [first] });
  storage.readFaults = [true, true, true, true];
  await loadAllData();
  expect(shown()).toMatchObject({ tests: [], hasReadFailed: true });

  expect(await addTest(second)).toBe('failed');
  expect(storage.parsed('tests')).toEqual([first]);

  expect(await addTest(second)).toBe('done');
  expect(storage.parsed('tests')).toEqual([first, second]);
  expect(shown()).toMatchObject({ tests: [first, second], hasReadFailed: false });
});

describe('text that is not a JSON array', () => {
  test.each(['[{"id":', '{"a":1}', 'null', '7', ''])(
    '%j is set aside, with one notice',
    async (text) => {
      install({ tests: text, 'tests.unreadable': ['earlier'] });
      await loadAllData();
      expect(shown()).toMatchObject({ tests: [], hasSetAside: true });

      // Until Home has shown the notice.
      restart();
      await loadAllData();
      expect(shown().hasSetAside).toBe(true);
      await clearUnreadable();

      restart();
      await loadAllData();
      expect(shown().hasSetAside).toBe(false);

      await addTest(first);
      expect(storage.parsed('tests')).toEqual([first]);
      expect(storage.parsed('tests.unreadable')).toEqual(['earlier', text]);
    }
  );

  test('is not overwritten while it cannot be set aside', async () => {
    install({ tests: '[oops' });
    storage.writeFaults = [true];
    expect(await addTest(first)).toBe('failed');
    expect(storage.values.get('tests')).toBe('[oops');
  });

  test('joins a damaged list', async () => {
    install({ tests: '[oops', 'tests.unreadable': 'damaged too' });
    await loadAllData();
    await addTest(first);
    expect(storage.parsed('tests.unreadable')).toEqual(['damaged too', '[oops']);
  });
});

test('bad and unknown records are hidden, future ones shown, and all are written back untouched', async () => {
  const hidden = [
    null,
    7,
    { id: 'bare' },
    { ...first, id: 'a', examId: 'latin' },
    { ...first, id: 'b', takenOn: '2026-02-30' },
    { ...first, id: 'c', composite: '55' },
    { ...first, id: 'd', raw: { mc: 1.5 } },
    { ...first, id: 'e', scoreLow: 4, scoreHigh: 2 },
    { ...first, id: 'f', label: {} },
    { ...first, id: 'g', paper: { questions: 0 } },
    { ...first, id: 'h', paper: { worksheet: { total: 100, cutoffs: [40, 30, 50, 60] } } }
  ];
  const future = { ...second, takenOn: '2099-01-01', mood: 'calm' };
  install({ tests: [...hidden, future] });
  await loadAllData();
  expect(shown().tests).toEqual([future]);

  await addTest(third);
  await updateTest({ ...future, label: 'AB' }, future);
  await deleteTest(third.id);
  expect(storage.parsed('tests')).toEqual([...hidden, { ...future, label: 'AB' }]);
});

test('a save before loading has finished keeps the history', async () => {
  install({ tests: [first] });
  await Promise.all([addTest(second), loadAllData()]);
  expect(storage.parsed('tests')).toEqual([first, second]);
  expect(shown().tests).toEqual([first, second]);
});

test.each([
  ['save', () => addTest(second)],
  ['edit', () => updateTest({ ...first, label: 'AB' }, first)],
  ['delete', () => deleteTest(first.id)],
  ['erase', eraseAllData]
])('a rejected %s leaves the screen and storage as they were', async (_, change) => {
  install({ tests: [first] });
  await loadAllData();
  storage.writeFaults = [true];
  expect(await change()).toBe('failed');
  expect([shown().tests, storage.parsed('tests')]).toEqual([[first], [first]]);
});

test('overlapping writes all land', async () => {
  install({ tests: [first] });
  await Promise.all([addTest(second), deleteTest(first.id), addTest(third)]);
  expect(storage.parsed('tests')).toEqual([second, third]);
});

test('an edit does not bring back a test that was deleted elsewhere', async () => {
  install({ tests: [first] });
  await loadAllData();
  storage.values.set('tests', '[]');
  expect(await updateTest({ ...first, label: 'AB' }, first)).toBe('gone');
  expect([shown().tests, storage.parsed('tests')]).toEqual([[], []]);
});

test('an edit does not overwrite one made elsewhere', async () => {
  install({ tests: [first] });
  await loadAllData();
  const elsewhere = { ...first, label: 'theirs', updatedAt: first.updatedAt + 1 };
  storage.values.set('tests', JSON.stringify([elsewhere]));
  expect(await updateTest({ ...first, label: 'ours' }, first)).toBe('changed');
  expect([shown().tests, storage.parsed('tests')]).toEqual([[elsewhere], [elsewhere]]);
});

test('the size limit counts UTF-8 bytes and refuses only new tests', async () => {
  // Three bytes a character, so the text is far shorter than the limit.
  const spare = MAX_STORED_BYTES - JSON.stringify([first, '', second]).length;
  const ballast = '字'.repeat(Math.floor(spare / 3)) + 'a'.repeat(spare % 3);
  install({ tests: [first, ballast] });

  expect(await addTest(second)).toBe('done');
  expect(Buffer.byteLength(storage.values.get('tests'))).toBe(1_800_000);
  expect(await addTest(third)).toBe('full');
  expect(await updateTest({ ...first, label: 'longer than it was' }, first)).toBe('done');
  expect(await deleteTest(first.id)).toBe('done');
  expect(shown().tests).toEqual([second]);
});

test('erasing removes every key of the app and no other', async () => {
  install({
    tests: [first],
    'tests.unreadable': ['x'],
    examPrefs: {},
    settings: {},
    neighbour: 'kept'
  });
  await loadAllData();
  expect(await eraseAllData()).toBe('done');
  expect([...storage.values.keys()]).toEqual(['neighbour']);
  expect(shown().tests).toEqual([]);
});

test('an erase that fails after the tests have gone says so', async () => {
  install({ tests: [first], settings: {} });
  storage.writeFaults = [false, false, true];
  reportDeletion(await eraseAllData(), 'All data deleted');
  expect(useToast.getState().message.text).toBe(
    'Your tests were deleted, but not all goals and settings. Try again.'
  );
});
