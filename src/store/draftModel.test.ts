import * as fc from 'fast-check';
import { anySetup } from '../../testing/arbitraries';
import { acceptOffer, closeCalculator, openCalculator, toast } from '../../testing/calculator';
import { FORMATS, formatFor, testFrom } from '../../testing/examples';
import storage from '../../testing/memoryStorage';
import { install } from '../../testing/restart';
import { dayOf } from '../lib/dates';
import { resultsOf } from '../lib/draft/draft';
import { fieldTextOf, firstSlip, setValue, showSlip } from '../lib/draft/entering';
import { predict } from '../lib/score/score';
import { formFor } from '../lib/setup/setupForm';
import { resetDraft } from './saving';

// Random visits to the Calculator, held against a plain model: a number for each section name, a
// setup, whether blanks are skipped, a label, and what was on screen when each record was written.

let now;

function settingsOf({ year: _year, ...settings }) {
  return settings;
}

const sectionsIn = (examId, setup) => formatFor(examId, settingsOf(setup), setup.year).sections;

function valuesIn(examId, { given, setup }) {
  return sectionsIn(examId, setup).map(({ id, name, maxRaw }) => {
    let value = given[name] ?? null;
    if (id === 'fr' && !(name in given)) {
      const tasks = valuesIn(examId, { given, setup: { year: setup.year } }).slice(1);
      if (tasks.some((task) => task !== null)) value = tasks.reduce((sum, task) => sum + task, 0);
    }
    return value && Math.min(value, maxRaw);
  });
}

/** The record that a screen stands for. */
function recordOf(examId, screen) {
  const values = valuesIn(examId, screen);
  const skips = screen.skips && values.some((value) => value !== null);
  const { year } = screen.setup;
  const { paper, format, raw } = testFrom(
    examId,
    skips ? values : values.map(Number),
    settingsOf(screen.setup),
    year
  );
  return { raw, paper, formatYear: year, label: screen.label, ...predict(format, raw) };
}

const gistOf = (examId, screen) => JSON.stringify(recordOf(examId, screen));

const change = (visit, changes) => void (visit.screen = { ...visit.screen, ...changes });

/** A screen that opened from a record, or afresh. */
function screenWith(visit, raw, rest) {
  const done = sectionsIn(visit.examId, rest.setup).filter(({ id }) => id in raw);
  return { ...rest, given: Object.fromEntries(done.map(({ id, name }) => [name, raw[id]])) };
}

async function write(visit, way) {
  const { store, sections } = visit.calculator;
  for (let slip; (slip = firstSlip(store.getState()));) {
    store.setState((draft) => showSlip(draft, slip, 0));
    change(visit, { given: { ...visit.screen.given, [slip.name]: slip.maxRaw } });
  }
  const isEdit = visit.outside !== undefined;
  const offer = visit.calculator.offer();
  const isUpdate = isEdit || (way === 'update' && offer !== 'save');
  const equalsRecord =
    !isEdit &&
    visit.tied !== undefined &&
    gistOf(visit.examId, visit.screen) === gistOf(visit.examId, visit.records[visit.tied]);
  const hasResults = valuesIn(visit.examId, visit.screen).some(Boolean);
  expect(await visit.calculator[isUpdate ? 'update' : 'save']()).toBe(hasResults && !equalsRecord);
  expect(sections()).toEqual(sectionsIn(visit.examId, visit.screen.setup));
  if (!hasResults || equalsRecord) return;
  if (!isUpdate) visit.tied = visit.records.length;
  const [place, before] = [visit.tied, visit.records[visit.tied]];
  visit.records[place] = { ...visit.screen, takenOn: before?.takenOn ?? dayOf(now) };
  visit.undo = () => (visit.records[place] = before);
}

/** Leaves the Calculator, and opens it again on its own draft. */
function reopen(visit) {
  const { examId, outside, screen, tied, records } = visit;
  const wasSaved = visit.calculator.offer() === 'saved';
  const label = screen.label === records[tied]?.label ? '' : screen.label;
  Object.assign(visit, { calculator: openCalculator(examId), tied: undefined, outside: undefined });
  const kept = outside ?? (!wasSaved && { ...screen, label });
  const { setup, store } = visit.calculator;
  visit.screen =
    kept && (kept.label || Object.values(kept.given).some(Boolean))
      ? kept
      : screenWith(visit, {}, { setup: setup(), skips: store.getState().skipsBlanks, label: '' });
}

const MOVES = {
  enter(visit, { pick, value, isTyped }) {
    const { sections, enter, set, values } = visit.calculator;
    const place = pick % sections().length;
    const section = sections()[place];
    const given = isTyped ? value : value && Math.min(value, section.maxRaw);
    if (isTyped) enter({ [section.id]: value ?? '' });
    else if (given === values()[place]) return;
    else set((draft) => setValue(draft, section, value ?? undefined));
    change(visit, { given: { ...visit.screen.given, [section.name]: given } });
  },
  skip(visit) {
    change(visit, { skips: !visit.screen.skips });
    visit.calculator.set({ skipsBlanks: visit.screen.skips });
  },
  label(visit, { pick }) {
    change(visit, { label: ['', 'Ana', 'Ben'][pick % 3] });
    visit.calculator.set({ label: visit.screen.label });
  },
  setUp(visit, { setup }) {
    change(visit, { setup });
    visit.calculator.setUp(formFor(setup));
  },
  setUpAndBack({ calculator }, { setup }) {
    const [{ form }, values] = [calculator.store.getState(), calculator.values()];
    expect(calculator.setUp(formFor(setup)).set({ form }).values()).toEqual(values);
  },
  save: (visit) => write(visit, 'new'),
  update: (visit) => write(visit, 'update'),
  reset(visit) {
    const [{ screen, tied }, shown] = [visit, toast()];
    resetDraft(visit.calculator.store);
    change(visit, { given: {}, label: visit.outside ? screen.label : '' });
    if (!visit.outside) visit.tied = undefined;
    if (toast() !== shown) visit.undo = () => Object.assign(visit, { screen, tied });
  },
  async undo(visit) {
    if (toast()?.offer?.title !== 'Undo') return;
    await acceptOffer();
    visit.undo();
  },
  reopen,
  edit(visit, { pick }) {
    if (visit.records.length === 0) return;
    reopen(visit);
    const tied = pick % visit.records.length;
    const { setup, label } = visit.records[tied];
    const { raw, paper } = recordOf(visit.examId, visit.records[tied]);
    const calculator = openCalculator(visit.examId, storage.parsed('tests')[tied].id);
    const screen = screenWith(visit, raw, { setup, label, skips: 'leftOut' in paper });
    Object.assign(visit, { calculator, tied, screen, outside: visit.screen });
  }
};

function expectAgreement({ examId, calculator, screen, records, tied }) {
  const draft = calculator.store.getState();
  const { format, raw } = resultsOf(draft);
  expect(calculator.sections().map((section) => fieldTextOf(draft, section))).toEqual(
    valuesIn(examId, screen).map((value) => `${value ?? ''}`)
  );
  expect(recordOf(examId, screen)).toMatchObject({ ...predict(format, raw), label: draft.label });
  const stored = (storage.parsed('tests') ?? []).map(
    ({ id: _id, createdAt: _created, updatedAt: _updated, ...test }) => ({
      label: '',
      paper: {},
      ...test
    })
  );
  expect(stored).toEqual(
    records.map((record) => ({ ...recordOf(examId, record), examId, takenOn: record.takenOn }))
  );
  if (calculator.offer() === 'saved')
    expect(recordOf(examId, screen)).toEqual(recordOf(examId, records[tied]));
}

afterEach(() => jest.restoreAllMocks());

test.each(['statistics', 'calculus-ab', 'us-history', 'cs-principles'])(
  'in %s the card and the records agree with the values on show, whatever is done',
  (examId) => {
    const anyMove = fc.record({
      name: fc.constantFrom(...Object.keys(MOVES), 'enter', 'enter', 'enter', 'save', 'undo'),
      pick: fc.nat(20),
      value: fc.option(fc.oneof(fc.nat(4), fc.nat(60))),
      isTyped: fc.boolean(),
      setup: fc.oneof(...FORMATS.filter(({ exam }) => exam.id === examId).map(anySetup)),
      hours: fc.constantFrom(0.01, 0.01, 7)
    });
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    now = Date.UTC(2027, 0, 6);
    return fc.assert(
      fc.asyncProperty(fc.array(anyMove, { maxLength: 40, size: 'max' }), async (moves) => {
        closeCalculator();
        install();
        const screen = { given: {}, setup: { year: '2025-26' }, skips: false, label: '' };
        const visit = { examId, screen, records: [], calculator: openCalculator(examId) };
        for (const move of moves) {
          now += move.hours * 3_600_000;
          await MOVES[move.name](visit, move);
          expectAgreement(visit);
        }
      }),
      { numRuns: 60 }
    );
  }
);
