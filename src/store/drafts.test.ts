import storage from '../../testing/memoryStorage';
import { install } from '../../testing/restart';
import { examWithId } from '../data/catalog';
import { reset, setLabel, setValue } from '../lib/draft';
import { eraseAllData } from './allData';
import { openDraft, openEdit, saveDraft } from './drafts';
import { useToast } from './toast';

const exam = examWithId('cs-principles');

function enter(store, correct, label = '') {
  store.setState((draft) => setLabel(setValue(draft, exam.formats['2025-26'][0], correct), label));
  return store;
}

const storedMarks = () => storage.parsed('tests').map(({ raw }) => raw.mc);

beforeEach(() => install());

test('Save stores exactly the documented record', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 6, 12));
  await saveDraft(enter(openDraft(exam), 61, '  AB '));
  clock.mockRestore();
  expect(storage.parsed('tests')).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      examId: 'cs-principles',
      takenOn: '2027-01-06',
      label: 'AB',
      raw: { mc: 61, create: 0 },
      composite: 61,
      scoreLow: 2,
      scoreHigh: 3,
      formatYear: '2025-26',
      createdAt: 1_799_236_800_000,
      updatedAt: 1_799_236_800_000
    }
  ]);
});

test('three taps store one test, and a fourth after the write none', async () => {
  const store = enter(openDraft(exam), 40);
  await Promise.all([saveDraft(store), saveDraft(store), saveDraft(store)]);
  await saveDraft(store);
  expect(storedMarks()).toEqual([40]);
});

test('all zeros are not saved', async () => {
  await saveDraft(openDraft(exam));
  expect(storage.parsed('tests')).toBeNull();
});

test('a paper entered while the last is being written is neither dropped nor marked saved', async () => {
  const store = enter(openDraft(exam), 40);
  const saves = [saveDraft(store)];
  store.setState(reset);
  saves.push(saveDraft(enter(store, 41)));
  enter(store, 42);
  await Promise.all(saves);
  expect(storedMarks()).toEqual([40, 41]);
  expect(store.getState().phase).toBe('unsaved');
});

test('a rejected write says so and keeps the draft for another try', async () => {
  const store = enter(openDraft(exam), 40, 'AB');
  storage.writeFaults = [true];
  await saveDraft(store);
  expect(useToast.getState().message).toMatchObject({
    text: "Couldn't save, try again",
    isError: true
  });
  await saveDraft(store);
  expect(storage.parsed('tests')).toMatchObject([{ label: 'AB', raw: { mc: 40 } }]);
});

test('an unsaved draft is reopened; a saved or erased one is not', async () => {
  const reopened = () => openDraft(exam).getState().paper.raw.mc;
  enter(openDraft(exam), 40);
  expect(reopened()).toBe(40);
  await saveDraft(openDraft(exam));
  expect(reopened()).toBe(0);
  enter(openDraft(exam), 41);
  await eraseAllData();
  expect(reopened()).toBe(0);
});

test('an edit updates its test in place, each time, and leaves the draft alone', async () => {
  await saveDraft(enter(openDraft(exam), 40, 'AB'));
  const [{ id, createdAt }] = storage.parsed('tests');
  enter(openDraft(exam), 7);

  const edit = openEdit(exam, id);
  await saveDraft(enter(edit, 50, 'AB'));
  await saveDraft(enter(edit, 60, ''));
  expect(storage.parsed('tests')).toMatchObject([{ id, createdAt, composite: 60 }]);
  expect(storage.parsed('tests')[0]).not.toHaveProperty('label');
  expect(openDraft(exam).getState().paper.raw.mc).toBe(7);
});
