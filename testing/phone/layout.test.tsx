import { fireEvent, screen } from '@testing-library/react-native';
import storage from '../memoryStorage';
import { savedTest } from '../examples';
import {
  closeKeyboard,
  control,
  launch,
  openCalculator,
  press,
  settle,
  slideIn,
  tab,
  tap,
  type
} from './app';
import { layoutFaults } from './device/faults';
import { isInView, placeOf } from './device/finger';
import { phone, PHONES } from './device/phones';

const LONG_NAME = 'Alexandria Montgomery, second try';
const WORKSHEET = { total: 108, cutoffs: [33, 41, 54, 67] };
const tests = [
  savedTest('macroeconomics', [40, 6, 3, 2], '2026-11-30'),
  ...Array.from({ length: 10 }, (_, index) =>
    savedTest('calculus-bc', [20 + index], '2026-12-01', {
      label: `No. ${index}`,
      paper: { worksheet: WORKSHEET }
    })
  ),
  savedTest('biology', [30], '2026-12-02', { formatYear: '2023-24', raw: { mc: 30 } }),
  savedTest('physics-c-em', [26, 6, 8, 6, 5], '2027-01-04', { label: LONG_NAME }),
  savedTest('physics-c-em', [null, null, 8, null, null], '2027-01-05')
];

const look = (state) => expect({ [state]: layoutFaults() }).toEqual({ [state]: [] });
const expectInView = (...testIDs) =>
  expect(testIDs.filter((testID) => !isInView(placeOf(control(testID))))).toEqual([]);

describe.each([
  ['small', 1],
  ['small', 2],
  ['large', 1],
  ['large', 2]
])('on a %s phone at %d× text', (size, fontScale) => {
  const window = { ...PHONES[size], fontScale };

  test('the Calculator fits in every state of Save, with and without the keyboard', async () => {
    const lookBothWays = async (state) => {
      look(state);
      expectInView('predicted-score', 'save');
      await tap('label');
      look(`${state}, with the keyboard`);
      expectInView('predicted-score');
      await closeKeyboard();
    };
    await openCalculator('physics-c-em', window);
    await lookBothWays('untouched');
    await tap('date');
    look('the month grid');
    await press(screen.getByLabelText('Previous month'));
    await tap('day-2026-12-28');
    look('dated, with no result');
    await slideIn({ mc: 26 });
    await lookBothWays('ready');
    await tap('skip-blanks');
    look('with blanks skipped');
    storage.writeFaults = [true];
    await tap('save');
    look('failed');
    await tap('save');
    look('just saved');
    await settle(9000);
    await lookBothWays('saved');
    await tap('increase-mc');
    await lookBothWays('changed');
    await type({ 'value-frq4': '99' });
    look('changed, with a slip');
    await closeKeyboard();
    look('a slip left behind');
    await tap('save');
    expect(phone.hasKeyboard).toBe(true);
    look('led to the slip');
  });

  test('Next keeps each field in view', async () => {
    await openCalculator('us-government', window);
    await tap('value-mc');
    for (const field of screen.getAllByTestId(/^value-/)) {
      fireEvent.changeText(field, '3');
      fireEvent(field, 'submitEditing');
      await settle();
      look(`after ${field.props.testID}`);
    }
    expect(phone.focused.props.testID).toBe('label');
  });

  test('the setup sheet fits, with its messages and the keyboard', async () => {
    await launch({ stored: { tests }, window });
    await tab('Exams');
    await tap('exam-calculus-bc', 'paper');
    look('opened');
    await tap('one-total', 'worksheet', 'paper-done');
    look('refused');
    await type({ 'worksheet-5': '100' });
    look('at the last cutoff');
    await tap('last-paper', 'paper-done');
    look('set up');
  });

  test('the empty screens, the search and Settings fit', async () => {
    await launch({ stored: { tests: '{oops' }, window });
    look('Home');
    await tab('Progress');
    look('Progress');
    await tab('Exams');
    look('Exams');
    await type({ 'exam-search': 'latin' });
    look('a search');
    await closeKeyboard();
    await tab('Settings');
    look('Settings');
    await tap('delete-all');
    look('its question');
  });

  test('the screens of saved tests fit', async () => {
    await launch({ stored: { tests }, window });
    look('Home');
    await tab('Progress');
    for (const examId of ['biology', 'calculus-bc', 'physics-c-em']) {
      await tap('switch-exam');
      look('the exam switch');
      await tap(`switch-${examId}`);
      look(`Progress in ${examId}`);
      if (examId === 'calculus-bc') {
        await type({ 'label-filter': 'no 3' });
        look('filtered');
      }
      await tap('test-row');
      look(`a test of ${examId}`);
      await tap('close');
    }
    await tap('test-row', 'edit', 'increase-frq2');
    look('Edit');
    await tap('close');
    look('the question on leaving');
    await tap('confirm-discard', 'delete');
    look('the question on deleting');
    await tap('confirm-delete');
    look('deleted');
  });
});
