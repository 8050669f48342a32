import * as fc from 'fast-check';
import storage from '../../testing/memoryStorage';
import { savedTest } from '../../testing/examples';
import { install, restart } from '../../testing/restart';
import { eraseAllData, loadAllData } from './allData';
import { changeExamPref, usePreferences } from './preferences';
import { addTest, deleteTest, findTest, updateTest, useSavedTests } from './savedTests';

const FOREIGN = { id: 'from a later release', examId: 'latin' };

/** Each starts a change, and gives what the model should do if that change is confirmed. */
const OPERATIONS = {
  save(_, pick) {
    const test = savedTest('biology', [pick % 60]);
    return [addTest(test), (model) => model.tests.push(test)];
  },
  edit(id, pick) {
    const changed = (test) => (test.id === id ? { ...test, label: `L${pick}` } : test);
    return [
      updateTest(
        { ...findTest(id), id, label: `L${pick}` },
        useSavedTests.getState().tests.map(({ updatedAt }) => updatedAt)
      ),
      (model) => (model.tests = model.tests.map(changed))
    ];
  },
  remove: (id) => [
    deleteTest(id),
    (model) => (model.tests = model.tests.filter((test) => test.id !== id))
  ],
  goal: (_, pick) => [
    changeExamPref('biology', { goal: 3 + (pick % 3) }),
    (model) => (model.goal = 3 + (pick % 3))
  ],
  reload: () => [loadAllData()]
};

const anyFaults = fc.array(
  fc.nat(3).map((roll) => roll === 0),
  { maxLength: 6 }
);
const anyRound = fc.record({
  // Started together, so they overlap.
  operations: fc.array(fc.tuple(fc.constantFrom('save', ...Object.keys(OPERATIONS)), fc.nat()), {
    maxLength: 4
  }),
  readFaults: anyFaults,
  writeFaults: anyFaults,
  then: fc.constantFrom('stay', 'stay', 'stay', 'restart', 'erase')
});

function expectAgreement(model, hadReadFaults) {
  expect(storage.parsed('tests') ?? []).toEqual([...model.foreign, ...model.tests]);
  expect(storage.parsed('examPrefs')?.biology.goal).toBe(model.goal);
  // A goal chosen while storage cannot be read holds in memory.
  if (!hadReadFaults) expect(usePreferences.getState().examPrefs[0]?.goal).toBe(model.goal);
  expect(useSavedTests.getState().tests).toEqual(model.tests);
}

test('every confirmed change is stored, no refused one is, and the screen agrees with storage', async () => {
  const outcomesSeen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyRound, { maxLength: 10 }), async (rounds) => {
      install({ tests: [FOREIGN] });
      let model = { foreign: [FOREIGN], tests: [], goal: undefined };
      let hadReadFaults = false;
      for (const { operations, readFaults, writeFaults, then } of rounds) {
        hadReadFaults ||= readFaults.includes(true);
        Object.assign(storage, { readFaults: [...readFaults], writeFaults: [...writeFaults] });
        const started = operations.map(([name, pick]) =>
          OPERATIONS[name](model.tests[pick % model.tests.length]?.id, pick)
        );
        for (const [change, confirm] of started) {
          const outcome = await change;
          outcomesSeen.add(outcome);
          if (outcome === 'done') confirm(model);
        }
        expectAgreement(model, hadReadFaults);

        if (then === 'restart') {
          storage.readFaults = [];
          hadReadFaults = false;
          restart();
          await loadAllData();
        } else if (then === 'erase') {
          // An erase can fail halfway, and the screen must then show what is left.
          const isErased = (await eraseAllData()) === 'done';
          if (isErased || !storage.values.has('tests'))
            model = { ...model, foreign: [], tests: [] };
          if (isErased) model.goal = undefined;
        }
        expectAgreement(model, hadReadFaults);
      }
    })
  );
  expect([...outcomesSeen]).toEqual(expect.arrayContaining(['done', 'failed', 'gone']));
});
