import * as fc from 'fast-check';
import { anyTest } from '../../testing/arbitraries';
import storage from '../../testing/memoryStorage';
import { FORMATS } from '../../testing/examples';
import { install, restart } from '../../testing/restart';
import { examWithId } from '../data/catalog';
import { reset, saveOffer, setValue } from '../lib/draft/draft';
import { predict } from '../lib/score/score';
import { eraseAllData, loadAllData } from './allData';
import { chooseSetup, hasUnsavedWork, lastSetupOf, openDraft, openEdit, showDraft } from './drafts';
import { deleteTest } from './savedTests';
import { resetDraft, saveDraft } from './saving';
import { useToast } from './toast';

const exam = examWithId('cs-principles');

function enter(store, correct, label = '') {
  store.setState((draft) => ({ ...setValue(draft, draft.format.sections[0], correct), label }));
  return store;
}

const storedMarks = () => storage.parsed('tests').map(({ raw }) => raw.mc);
const save = (store) => saveDraft(store, 'new');
const offerOf = (store) => saveOffer(store.getState());
const toast = () => useToast.getState().message;

beforeEach(() => install());

test('Save stores exactly the documented record', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 6, 12));
  await save(enter(openDraft(exam), 61, '  AB '));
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
  await Promise.all([save(store), save(store), save(store)]);
  await save(store);
  expect(storedMarks()).toEqual([40]);
});

test('all zeros are not saved', async () => {
  await save(openDraft(exam));
  expect(storage.parsed('tests')).toBeNull();
});

test('a paper entered while the last is being written is neither dropped nor marked saved', async () => {
  const store = enter(openDraft(exam), 40);
  const saves = [save(store)];
  store.setState(reset);
  saves.push(save(enter(store, 41)));
  enter(store, 42);
  await Promise.all(saves);
  expect(storedMarks()).toEqual([40, 41]);
  expect(offerOf(store)).toBe('either');
});

test('a rejected write says so and keeps the draft for another try', async () => {
  const store = enter(openDraft(exam), 40, 'AB');
  storage.writeFaults = [true];
  await save(store);
  expect(useToast.getState().message).toMatchObject({
    text: "Couldn't save, try again",
    isError: true
  });
  await save(store);
  expect(storage.parsed('tests')).toMatchObject([{ label: 'AB', raw: { mc: 40 } }]);
});

test('an unsaved draft is reopened; a saved or erased one is not', async () => {
  const reopened = () => openDraft(exam).getState().raw.mc;
  enter(openDraft(exam), 40);
  expect(reopened()).toBe(40);
  await save(openDraft(exam));
  expect(reopened()).toBe(0);
  enter(openDraft(exam), 41);
  await eraseAllData();
  expect(reopened()).toBe(0);
});

test('an edit updates its test in place, each time, and leaves the draft alone', async () => {
  await save(enter(openDraft(exam), 40, 'AB'));
  const [{ id, createdAt }] = storage.parsed('tests');
  enter(openDraft(exam), 7);

  const edit = openEdit(exam, id);
  await saveDraft(enter(edit, 50, 'AB'), 'update');
  await saveDraft(enter(edit, 60, ''), 'update');
  expect(storage.parsed('tests')).toMatchObject([{ id, createdAt, composite: 60 }]);
  expect(storage.parsed('tests')[0]).not.toHaveProperty('label');
  expect(openDraft(exam).getState().raw.mc).toBe(7);
});

test('after Save, Update corrects that test and Save new adds one', async () => {
  const store = enter(openDraft(exam), 40);
  await save(store);
  await Promise.all([saveDraft(enter(store, 40, 'AB'), 'update'), saveDraft(store, 'update')]);
  await save(enter(store, 50, 'CD'));
  await saveDraft(enter(store, 51, 'CD'), 'update');
  expect(storage.parsed('tests')).toMatchObject([
    { label: 'AB', raw: { mc: 40 } },
    { label: 'CD', raw: { mc: 51 } }
  ]);
});

test('an Update after midnight leaves the date alone', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 6, 23, 59).getTime());
  const store = enter(openDraft(exam), 40);
  await save(store);
  clock.mockReturnValue(new Date(2027, 0, 7, 0, 1).getTime());
  await saveDraft(enter(store, 41), 'update');
  await save(enter(store, 42));
  clock.mockRestore();
  expect(storage.parsed('tests').map(({ takenOn }) => takenOn)).toEqual([
    '2027-01-06',
    '2027-01-07'
  ]);
});

test('a failed Update can be tried again, and one of a deleted test becomes a plain Save', async () => {
  const store = enter(openDraft(exam), 40);
  await save(store);
  storage.writeFaults = [true];
  await saveDraft(enter(store, 41), 'update');
  expect(offerOf(store)).toBe('either');
  await deleteTest(storage.parsed('tests')[0].id);
  expect(offerOf(openDraft(exam))).toBe('save');
});

test('a draft emptied by Reset starts fresh, and its paper is offered again', () => {
  const store = enter(openDraft(exam), 40);
  const setup = { year: '2025-26', paper: { questions: 50 } };
  chooseSetup(store, setup);
  store.setState({ takenOn: '2026-12-01' });
  resetDraft(store);
  expect(store.getState()).toMatchObject({ setup, takenOn: '2026-12-01' });
  expect(openDraft(exam).getState()).toMatchObject({ takenOn: null, raw: { mc: 0 } });
  expect([openDraft(exam).getState().setup.paper, lastSetupOf(exam)]).toEqual([{}, setup]);
});

test('Undo brings back an unsaved paper, and lapses with the next change or on leaving', () => {
  const store = enter(openDraft(exam), 40, 'AB');
  const leave = showDraft(store);
  // A double tap must not take the offer away.
  resetDraft(store);
  resetDraft(store);
  toast().offer.accept();
  expect(store.getState()).toMatchObject({ raw: { mc: 40 }, label: 'AB' });
  for (const moveOn of [() => enter(store, 1), leave]) {
    resetDraft(store);
    expect(toast().offer.title).toBe('Undo');
    moveOn();
    expect(toast()).toBeNull();
  }
});

test('work is unsaved while any draft has marks, or the one on show has a date', async () => {
  const store = enter(openDraft(exam), 40);
  expect(hasUnsavedWork()).toBe(true);
  await save(store);
  expect(hasUnsavedWork()).toBe(false);
  const leave = showDraft(store);
  resetDraft(store);
  store.setState({ takenOn: '2026-12-01' });
  expect(hasUnsavedWork()).toBe(true);
  leave();
  expect(hasUnsavedWork()).toBe(false);
});

test.each(FORMATS)('any paper of $name reopens in Edit with its settings and score', (bundled) =>
  fc.assert(
    fc.asyncProperty(anyTest(bundled), async ({ setup, format, raw }) => {
      fc.pre(Object.values(raw).some(Boolean));
      install();
      const store = openDraft(bundled.exam);
      chooseSetup(store, setup);
      store.setState({ raw });
      await save(store);
      restart();
      await loadAllData();
      const [saved] = storage.parsed('tests');
      const edit = openEdit(bundled.exam, saved.id).getState();
      expect([edit.setup, edit.raw, saved.raw, saved.paper ?? {}]).toEqual([
        setup,
        raw,
        raw,
        setup.paper
      ]);
      expect(saved).toMatchObject({ ...predict(format, raw), formatYear: setup.year });
      expect(openDraft(bundled.exam).getState().setup).toEqual({ year: setup.year, paper: {} });
    }),
    { numRuns: 20 }
  )
);

test("leaving out one student's blank rows does not change the paper for the next", async () => {
  const setup = { year: '2025-26', paper: { questions: 50 } };
  const store = openDraft(exam);
  chooseSetup(store, setup);
  await save(enter(store, 30));
  toast().offer.accept();
  await loadAllData();
  expect(store.getState().setup.paper.leftOut).toEqual(['create']);
  expect(reset(store.getState()).setup).toEqual(setup);
  openDraft(exam);
  expect(lastSetupOf(exam)).toEqual(setup);
});
