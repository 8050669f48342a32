import { AccessibilityInfo } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import storage from '../memoryStorage';
import {
  around,
  back,
  CLOSE_CALL,
  control,
  focus,
  isAndroid,
  isShown,
  openCalculator,
  settle,
  slide,
  slideIn,
  styleOf,
  tap,
  type
} from './app';
import { centerOf, placeOf, tapAt } from './device/finger';
import { phone } from './device/phones';

const dbq = () => screen.getByRole('adjustable', { name: 'DBQ' });
const touch = (type, pageX, pageY) => fireEvent(dbq(), type, { nativeEvent: { pageX, pageY } });
const release = (value) => fireEvent(control('slider-dbq'), 'slidingComplete', value);
const announcements = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;

beforeEach(() => openCalculator());

test('the system slider has whole steps to the maximum, and takes a tap', () => {
  expect(control('slider-dbq').props).toMatchObject({ maximumValue: 7, step: 1, tapToSeek: true });
});

test('the marker moves on every step', () => {
  const places = [0, 11, 55].map((correct) => {
    slide('mc', correct);
    const { width, transform } = styleOf(control('scale-marker'));
    return (parseFloat(width) * (parseFloat(transform[0].translateX) + 50)) / 100;
  });
  expect(places).toEqual([0, 8, 40]);
});

test('slider, steppers and number agree, after Reset too', async () => {
  const readings = () => [control('slider-dbq').props.value ?? 0, control('value-dbq').props.value];
  slide('dbq', 3);
  await tap('increase-dbq');
  expect(readings()).toEqual([4, '4']);
  fireEvent.changeText(control('value-dbq'), '4.5');
  release(4);
  expect(readings()).toEqual([4, '4']);
  await tap('reset');
  expect(readings()).toEqual([0, '']);
});

test('a drag keeps its value when the finger strays', () => {
  touch('touchStart', 100, 400);
  touch('touchMove', 130, 402);
  touch('touchMove', 180, 520);
  slide('dbq', 5);
  release(5);
  expect(control('value-dbq')).toHaveDisplayValue('5');
});

// Android's control waits for a sideways move by itself.
if (isAndroid) {
  test('a drag keeps its value when the control takes the touch from React Native', () => {
    touch('touchStart', 100, 400);
    touch('touchCancel', 104, 400);
    slide('dbq', 5);
    expect(control('value-dbq')).toHaveDisplayValue('5');
  });
} else {
  test.each([
    ['turns into a scroll', () => touch('touchMove', 104, 380)],
    ['is cancelled', () => touch('touchCancel', 104, 400)]
  ])('a touch that %s leaves the value and the thumb where they were', (_, interrupt) => {
    slide('dbq', 3);
    const drifted = control('slider-dbq');
    touch('touchStart', 100, 400);
    slide('dbq', 4);
    interrupt();
    slide('dbq', 5);
    release(5);
    expect(control('value-dbq')).toHaveDisplayValue('3');
    expect(control('slider-dbq') === drifted).toBe(false);

    touch('touchStart', 100, 400);
    slide('dbq', 6);
    expect(control('value-dbq')).toHaveDisplayValue('6');
  });
}

test('a held stepper repeats until it is let go or left', () => {
  fireEvent(control('increase-mc'), 'longPress', { nativeEvent: { pageX: 0, pageY: 0 } });
  act(() => jest.advanceTimersByTime(450));
  fireEvent(control('increase-mc'), 'pressOut');
  act(() => jest.advanceTimersByTime(450));
  expect(control('value-mc')).toHaveDisplayValue('6');
  // By default a press lasts until the finger is 20 points or more outside.
  expect(
    around(control('increase-mc'), ({ props }) => props.onLongPress).props.pressRetentionOffset
  ).toBe(0);
});

test('a screen reader hears the name and value of a slider once, and adjusts it by one', () => {
  for (const [actionName, times, text] of [
    ['increment', 2, '2 of 7 points'],
    ['decrement', 1, '1 of 7 points'],
    ['increment', 9, '7 of 7 points'],
    ['decrement', 9, '0 of 7 points']
  ]) {
    expect(dbq().props.accessibilityActions).toContainEqual({ name: actionName });
    for (let time = 0; time < times; time += 1)
      fireEvent(dbq(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(dbq()).toHaveAccessibilityValue({ text });
  }
  expect(isShown('slider-dbq')).toBe(false);
});

test.each([true, false])('Undo is announced, and waits for a screen reader (%s)', async (isOn) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isOn);
  await tap('increase-mc', 'reset');
  expect(announcements().at(-1)[0]).toBe('Results cleared. Undo button available');
  await settle(60_000);
  expect(isShown('toast-offer')).toBe(isOn);
});

test('each change of score and each toast is announced once, after what is being said', async () => {
  slide('dbq', 1);
  for (let correct = 1; correct <= 55; correct += 1) slide('mc', correct);
  storage.writeFaults = [true, true];
  await tap('save', 'save', 'save');
  expect(announcements()).toEqual(
    [
      'Predicted score 1 or 2',
      'Predicted score 2',
      "Couldn't save, try again",
      "Couldn't save, try again",
      'Saved 2 (43.6%) · 4 blank rows counted as 0. Skip them button available'
    ].map((words) => [words, { queue: true }])
  );
  // Android would speak a live region as well.
  expect(screen.UNSAFE_queryAllByProps({ 'aria-live': 'polite' })).toHaveLength(0);
});

test('a number has a number pad, and nothing that Android would use to keep a scroll or reselect', () => {
  const { props } = control('value-mc');
  expect(props).toMatchObject({ inputMode: 'numeric', submitBehavior: 'submit' });
  expect(props.selectTextOnFocus).toBeUndefined();
  expect(styleOf(control('value-mc')).textAlign).toBe(isAndroid ? 'left' : 'center');
});

test('a tap selects a number, and Next selects each following field, the label too', async () => {
  await slideIn(CLOSE_CALL);
  await type({ label: 'AB', 'value-dbq': '05' });
  fireEvent(control('value-dbq'), 'submitEditing');
  expect(focus()).toEqual(['value-leq', '3']);
  expect(control('value-dbq')).toHaveDisplayValue('5');
  fireEvent(control('value-leq'), 'submitEditing');
  expect(focus()).toEqual(['label', 'AB']);
  fireEvent(control('label'), 'submitEditing');
  await settle();
  expect(phone.hasKeyboard).toBe(false);
});

test('Save leads to a slip, and the next Save accepts it', async () => {
  await type({ 'value-leq': '99', 'value-mc': '30' });
  await tap('save');
  expect([focus(), storage.parsed('tests')]).toEqual([['value-leq', '6'], null]);
  await tap('save');
  expect(storage.parsed('tests')).toMatchObject([{ raw: { leq: 6 } }]);
});

test('a tap on the label after Save selects it', async () => {
  await type({ 'value-mc': '30', label: 'Ana' });
  await tap('save');
  await type({ label: 'Ben' });
  expect(control('label')).toHaveDisplayValue('Ben');
});

if (isAndroid) {
  test('after Back has hidden the keyboard, a tap still selects and Save still leads', async () => {
    await type({ 'value-mc': '4' });
    await back();
    await type({ 'value-mc': '5.5' });
    expect(control('value-mc')).toHaveDisplayValue('5.5');
    await back();
    await tap('save');
    expect([phone.hasKeyboard, focus()]).toEqual([true, ['value-mc', '5.5']]);
  });

  test('Back in the sheet is Done', async () => {
    await tap('paper');
    await type({ 'question-count': '25' });
    await back();
    await back();
    expect([isShown('paper-done'), control('slider-mc').props.maximumValue]).toEqual([false, 25]);
  });
}

test('a tap outside the sheet is Done', async () => {
  await tap('paper');
  await type({ 'question-count': '25' });
  await tapAt({ x: 2, y: 200 });
  expect([isShown('paper-done'), control('slider-mc').props.maximumValue]).toEqual([false, 25]);
});

test.each(['date', 'paper'])('the %s dialog closes the keyboard', async (testID) => {
  await tap('label', testID);
  expect(phone.hasKeyboard).toBe(false);
});

test('a second tap on the same spot cannot reach what the first one uncovered', async () => {
  await tap('increase-mc', 'paper');
  const done = centerOf(placeOf(control('paper-done')));
  await tapAt(done, 100);
  await tapAt(done);
  expect(storage.parsed('tests')).toBeNull();
  await tapAt(done);
  expect(storage.parsed('tests')).toHaveLength(1);
});
