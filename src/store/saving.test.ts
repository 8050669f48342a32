import { acceptOffer, closeCalculator, openCalculator, toast } from '../../testing/calculator';
import storage from '../../testing/memoryStorage';
import { install } from '../../testing/restart';
import { loadAllData } from './allData';
import { changeExamPref } from './preferences';
import { resetDraft } from './saving';
import { reportWrite } from './toast';

const withCorrect = (mc, label = '') =>
  openCalculator('cs-principles').enter({ mc }).set({ label });
const stored = () => storage.parsed('tests');
const storedCorrect = () => stored().map(({ raw }) => raw.mc);
const setClock = (...time) => jest.spyOn(Date, 'now').mockReturnValue(new Date(...time).getTime());

beforeEach(() => install());
afterEach(() => {
  closeCalculator();
  jest.restoreAllMocks();
});

test('Save stores exactly the documented record', async () => {
  setClock(1_799_236_800_000);
  await withCorrect(61, '  AB ').save();
  expect(stored()).toEqual([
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
  const { save } = withCorrect(40);
  await Promise.all([save(), save(), save()]);
  await save();
  expect(storedCorrect()).toEqual([40]);
});

test('all zeros are not saved', async () => {
  await withCorrect(0).save();
  expect(stored()).toBeNull();
});

test('a test entered while the last is being written is neither dropped nor called saved', async () => {
  const calculator = withCorrect(40);
  const saves = [calculator.save()];
  resetDraft(calculator.store);
  saves.push(calculator.enter({ mc: 41 }).save());
  calculator.enter({ mc: 42 });
  await Promise.all(saves);
  expect([storedCorrect(), calculator.offer()]).toEqual([[40, 41], 'new']);
});

test('a failed save says so, through a tap on a goal, until it is saved', async () => {
  const calculator = withCorrect(40, 'AB');
  storage.writeFaults = [true];
  await calculator.save();
  reportWrite(await changeExamPref('cs-principles', { goal: 5 }));
  expect(toast()).toMatchObject({ text: "Couldn't save, try again", isError: true });
  await calculator.save();
  expect([storedCorrect(), toast().isError]).toEqual([[40], undefined]);
});

test.each([
  [new DOMException('', 'QuotaExceededError'), 'storage is full'],
  [new Error('database or disk is full (code 13 SQLITE_FULL)'), 'storage is full'],
  [new DOMException('', 'SecurityError'), 'blocks storage']
])('a save that meets %s names the cause', async (error, cause) => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(error);
  await withCorrect(40).save();
  expect(toast().text).toMatch(new RegExp(`^Couldn't save, try again. .*${cause}`));
});

test('after Save, Update corrects that test and Save new adds one', async () => {
  const calculator = withCorrect(40);
  await calculator.save();
  expect(calculator.set({ label: 'AB' }).offer()).toBe('update');
  await Promise.all([calculator.update(), calculator.update()]);
  await calculator.enter({ mc: 50 }).set({ label: 'CD' }).save();
  await calculator.enter({ mc: 51 }).update();
  expect(stored()).toMatchObject([
    { label: 'AB', raw: { mc: 40 } },
    { label: 'CD', raw: { mc: 51 } }
  ]);
});

test('Undo takes back an Update, and leaves its results to be saved as new', async () => {
  const calculator = withCorrect(40);
  await calculator.save();
  const before = stored();
  await calculator.enter({ mc: 50 }).update();
  await acceptOffer();
  expect([stored(), calculator.values(), calculator.offer()]).toEqual([before, [50, null], 'new']);
});

test('an Update after midnight leaves the date alone', async () => {
  setClock(2027, 0, 6, 23, 59);
  const calculator = withCorrect(40);
  await calculator.save();
  setClock(2027, 0, 7, 0, 1);
  await calculator.enter({ mc: 41 }).update();
  await calculator.enter({ mc: 42 }).save();
  expect(stored().map(({ takenOn }) => takenOn)).toEqual(['2027-01-06', '2027-01-07']);
});

test('a failed Update can be tried again', async () => {
  const calculator = withCorrect(40);
  await calculator.save();
  storage.writeFaults = [true];
  await calculator.enter({ mc: 41 }).update();
  await calculator.update();
  expect(storedCorrect()).toEqual([41]);
});

test('a test deleted in another window can be saved again', async () => {
  const calculator = withCorrect(40);
  await calculator.save();
  storage.values.set('tests', '[]');
  await loadAllData();
  expect(calculator.offer()).toBe('save');
  await calculator.save();
  expect(storedCorrect()).toEqual([40]);
});

test('the toast offers to skip exactly the blank sections, and again if that fails', async () => {
  await openCalculator('us-history').enter({ dbq: 5, leq: 0 }).save();
  expect(toast()).toMatchObject({
    text: expect.stringContaining('4 blank rows counted as 0'),
    offer: { title: 'Skip them' }
  });
  storage.writeFaults = [true];
  await acceptOffer();
  await acceptOffer();
  expect(stored().map(({ raw, paper }) => [raw, paper])).toEqual([
    [{ dbq: 5, leq: 0 }, { leftOut: ['mc', 'saq1', 'saq2', 'saq3'] }]
  ]);
});

test('Undo brings back what Reset wiped, and lapses with the next change or on leaving', async () => {
  const calculator = withCorrect(40, 'AB');
  // A double tap must not take the offer away.
  resetDraft(calculator.store);
  resetDraft(calculator.store);
  await acceptOffer();
  expect([calculator.values(), calculator.store.getState().label]).toEqual([[40, null], 'AB']);
  for (const moveOn of [() => calculator.enter({ mc: 1 }), closeCalculator]) {
    resetDraft(calculator.store);
    expect(toast().offer.title).toBe('Undo');
    moveOn();
    expect(toast()).toBeNull();
  }
});

test.each([
  ['failed', true],
  ['deviceFull', true],
  ['gone', false],
  ['changed', false]
])('whether an offer whose write ended as %s is made again', (outcome, isOffered) => {
  const retry = { title: 'Undo', accept: () => {} };
  reportWrite(outcome, retry);
  expect(toast().offer).toBe(isOffered ? retry : undefined);
});
