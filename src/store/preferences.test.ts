import storage from '../../testing/memoryStorage';
import { install } from '../../testing/restart';
import { changeExamPref, changeSettings, loadPreferences, usePreferences } from './preferences';

const DEFAULTS = { examPrefs: [], settings: { theme: 'system', weekStart: 'mon' } };

test.each(['{oops', '[]', 'null', '"dark"'])('%s gives the defaults', async (text) => {
  install({ settings: text, examPrefs: text });
  await loadPreferences();
  expect(usePreferences.getState()).toEqual(DEFAULTS);
});

test('first changes are stored in full', async () => {
  install();
  await Promise.all([
    changeSettings({ theme: 'dark' }),
    changeExamPref('biology', { lastOpenedAt: 5 })
  ]);
  expect(storage.parsed('settings')).toEqual({ theme: 'dark', weekStart: 'mon' });
  expect(storage.parsed('examPrefs')).toEqual({
    biology: { examId: 'biology', goal: 4, lastOpenedAt: 5 }
  });
});

test('unknown exams, fields and values are ignored and written back', async () => {
  const examPrefs = {
    latin: { goal: 3 },
    biology: { examId: 'biology', goal: 9, lastOpenedAt: 1, pinned: true }
  };
  install({ examPrefs, settings: { theme: 'sepia', sound: true } });
  await Promise.all([
    changeSettings({ weekStart: 'sun' }),
    changeExamPref('biology', { lastOpenedAt: 5 })
  ]);
  expect(usePreferences.getState()).toEqual({
    examPrefs: [{ examId: 'biology', goal: 4, lastOpenedAt: 5 }],
    settings: { theme: 'system', weekStart: 'sun' }
  });
  expect(storage.parsed('settings')).toEqual({ theme: 'sepia', sound: true, weekStart: 'sun' });
  expect(storage.parsed('examPrefs')).toEqual({
    ...examPrefs,
    biology: { ...examPrefs.biology, lastOpenedAt: 5 }
  });
});

test.each([
  ['is rolled back if the write is rejected', 'writeFaults', 'dark'],
  ['holds in memory if storage cannot even be read', 'readFaults', 'light']
])('a change %s, and nothing stored is lost', async (_, faults, theme) => {
  const settings = { theme: 'dark', weekStart: 'sun' };
  install({ settings });
  await loadPreferences();
  storage[faults] = [true];
  expect(await changeSettings({ theme: 'light' })).toBe('failed');
  expect([usePreferences.getState().settings, storage.parsed('settings')]).toEqual([
    { ...settings, theme },
    settings
  ]);
});
