import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  StyleSheet
} from 'react-native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '../../App';
import storage from '../../testing/memoryStorage';
import { install } from '../../testing/restart';
import { EXAMS } from '../data/catalog';

// The system slider is hidden from screen readers, which get the view around it.
const control = (testID) =>
  screen.getByTestId(testID, { includeHiddenElements: testID.startsWith('slider-') });
const settle = () => act(async () => void (await jest.advanceTimersByTimeAsync(50)));
const slide = (sectionId, value) => fireEvent(control(`slider-${sectionId}`), 'valueChange', value);

async function press(element) {
  fireEvent.press(element);
  await settle();
}

async function openCalculator(examId = 'us-history', window = {}) {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
  Dimensions.set({ window: size, screen: size });
  render(<App />);
  await settle();
  await press(screen.getByText('Pick an exam'));
  await press(control(`exam-${examId}`));
}

function enterCloseCall() {
  Object.entries({ mc: 34, saq1: 2, saq2: 2, saq3: 1, dbq: 4, leq: 3 }).forEach(([id, value]) =>
    slide(id, value)
  );
}

const inScroll = (testID) => within(control('rows')).queryByTestId(testID) !== null;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  jest.clearAllMocks();
  install();
});

test('sliding shows the score and the plan, and Save puts the test on Home', async () => {
  await openCalculator();
  expect(control('save')).toBeDisabled();
  enterCloseCall();
  await press(control('goal-5'));

  expect(control('predicted-score')).toHaveTextContent('3 or 4');
  expect(control('composite')).toHaveTextContent('57.6%');
  expect(control('goal-5')).toBeSelected();
  expect(screen.getAllByTestId('plan-line')[0]).toHaveTextContent(
    '+3 more points on the DBQ 4 → 7'
  );

  await press(control('save'));
  expect(control('toast')).toHaveTextContent('Saved 3 or 4 (57.6%)');
  expect(storage.parsed('tests')).toMatchObject([{ composite: 57.6, takenOn: '2027-01-06' }]);

  await press(screen.getByLabelText('Close'));
  await press(screen.getByLabelText('Home'));
  expect(control('latest-test')).toHaveTextContent(/US History3 or 457.6%Jan 6, 2027/);
});

test('slider, steppers and number agree, after Reset too', async () => {
  await openCalculator();
  const readings = () => [control('slider-dbq').props.value ?? 0, control('value-dbq').props.value];
  slide('dbq', 3);
  await press(control('increase-dbq'));
  expect(readings()).toEqual([4, '4']);
  fireEvent.changeText(control('value-dbq'), '99');
  expect(readings()).toEqual([7, '7']);
  await press(control('reset'));
  expect(readings()).toEqual([0, '0']);
});

test('a held stepper repeats until it is let go', async () => {
  await openCalculator();
  fireEvent(control('increase-mc'), 'longPress');
  act(() => jest.advanceTimersByTime(450));
  fireEvent(control('increase-mc'), 'pressOut');
  act(() => jest.advanceTimersByTime(450));
  expect(control('value-mc')).toHaveDisplayValue('6');
});

test('a screen reader hears the name and value of a slider, and adjusts it by one', async () => {
  await openCalculator();
  const dbq = () => screen.getByRole('adjustable', { name: 'DBQ' });
  const adjust = (actionName) =>
    fireEvent(dbq(), 'accessibilityAction', { nativeEvent: { actionName } });
  ['increment', 'increment', 'decrement'].forEach(adjust);
  expect(dbq()).toHaveAccessibilityValue({ text: '1 of 7 points' });
});

test('each change of score and each toast is announced once', async () => {
  await openCalculator();
  for (let correct = 1; correct <= 55; correct += 1) slide('mc', correct);
  storage.writeFaults = [true, true];
  for (let tries = 0; tries < 3; tries += 1) await press(control('save'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Predicted score 1 or 2',
    'Predicted score 2',
    "Couldn't save, try again",
    "Couldn't save, try again",
    'Saved 2 (40%)'
  ]);
});

test('a number field has a number pad with Next, and taps get past the open keyboard', async () => {
  await openCalculator();
  expect(control('value-mc').props).toMatchObject({
    inputMode: 'numeric',
    enterKeyHint: 'next',
    selectTextOnFocus: true,
    submitBehavior: 'submit'
  });
  expect(control('rows').props.keyboardShouldPersistTaps).toBe('handled');
});

test('with the keyboard open the plan scrolls, and the score and Save stay pinned', async () => {
  await openCalculator();
  const field = control('value-mc');
  expect(inScroll('plan')).toBe(false);
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336, screenY: 508 } })
  );
  expect(['plan', 'predicted-score', 'save'].map(inScroll)).toEqual([true, false, false]);
  expect(control('value-mc') === field).toBe(true);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(inScroll('plan')).toBe(false);
});

test.each(EXAMS)(
  '$name at 200% text pins only the score and Save, and widens its fields',
  async ({ id, formats }) => {
    await openCalculator(id, { width: 320, height: 568, fontScale: 2 });
    formats['2025-26'].forEach((section) => slide(section.id, section.maxRaw));
    expect(control('predicted-score')).toHaveTextContent('5');
    expect(['plan', 'next-score', 'predicted-score', 'save'].map(inScroll)).toEqual([
      true,
      true,
      false,
      false
    ]);
    expect(StyleSheet.flatten(control('value-mc').props.style).width).toBe(88);
  }
);

// iOS has no back button.
if (Platform.OS === 'android') {
  test('Back leaves the Calculator, and the draft is there on return', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openCalculator();
    const [, onBack] = listen.mock.calls.at(-1);
    slide('dbq', 5);

    act(() => expect(onBack()).toBe(true));
    await press(control('exam-us-history'));
    expect(control('value-dbq')).toHaveDisplayValue('5');

    // Back to Exams, back to Home, and then out of the app.
    for (const isHandled of [true, true, false]) act(() => expect(onBack()).toBe(isHandled));
  });
}
