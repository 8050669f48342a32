import { AccessibilityInfo, Keyboard, ScrollView, TextInput } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/palettes';
import storage from '../memoryStorage';
import {
  around,
  CLOSE_CALL,
  control,
  focus,
  isAndroid,
  keyboard,
  openCalculator,
  press,
  slide,
  slideIn,
  styleOf,
  tap
} from './app';

const dbq = () => screen.getByRole('adjustable', { name: 'DBQ' });
const touch = (type, pageX, pageY) => fireEvent(dbq(), type, { nativeEvent: { pageX, pageY } });
const release = (value) => fireEvent(control('slider-dbq'), 'slidingComplete', value);
const padOf = (testID) =>
  around(control(testID), ({ type, props }) => type === 'View' && props.pointerEvents);

beforeEach(() => openCalculator());

test('the system slider has whole steps to the maximum, takes a tap, and is the size of a thumb', () => {
  const { props } = control('slider-dbq');
  expect(props).toMatchObject({
    minimumValue: 0,
    maximumValue: 7,
    step: 1,
    tapToSeek: true,
    thumbSize: 24,
    thumbTintColor: PALETTES.light.accent,
    minimumTrackTintColor: PALETTES.light.accent,
    maximumTrackTintColor: PALETTES.light.track
  });
  expect(styleOf(dbq())).toMatchObject({ flex: 1, height: 44 });
  const wrapper = around(control('slider-dbq'), (element) => element.type === 'View');
  expect(styleOf(wrapper)).toMatchObject(
    isAndroid ? { height: 44, flexDirection: 'row' } : { height: 40 }
  );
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
  expect(readings()).toEqual([0, '0']);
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
  const offered = dbq().props.accessibilityActions.map(({ name }) => name);
  for (const actionName of [offered[0], ...offered])
    fireEvent(dbq(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(dbq()).toHaveAccessibilityValue({ text: '1 of 7 points' });
  expect(control('slider-dbq').props).toMatchObject({
    accessibilityElementsHidden: true,
    importantForAccessibility: 'no-hide-descendants'
  });
  expect(padOf('value-dbq').props.accessible).toBe(false);
});

test('each change of score and each toast is announced once', async () => {
  slide('dbq', 1);
  for (let correct = 1; correct <= 55; correct += 1) slide('mc', correct);
  storage.writeFaults = [true, true];
  await tap('save', 'save', 'save');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Predicted score 1 or 2',
    'Predicted score 2',
    "Couldn't save, try again",
    "Couldn't save, try again",
    'Saved 2 (43.6%)'
  ]);
  // Android would speak a live region as well.
  expect(screen.UNSAFE_queryAllByProps({ 'aria-live': 'polite' })).toHaveLength(0);
});

test('a number has a number pad whose Next keeps it open, and is never selected between two digits', () => {
  const { props } = control('value-mc');
  expect(props).toMatchObject({
    inputMode: 'numeric',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    autoCorrect: false
  });
  expect(props.selectTextOnFocus).toBeUndefined();
  expect(control('rows').props.keyboardShouldPersistTaps).toBe('handled');
});

test('a tap selects a number, and Next selects each following field, the label too', async () => {
  slideIn(CLOSE_CALL);
  fireEvent.changeText(control('label'), 'AB');
  // On Android the field gets touches only once it has the focus, so a scroll cannot start in it.
  const closed = isAndroid ? 'box-only' : 'box-none';
  expect(padOf('value-dbq').props.pointerEvents).toBe(closed);
  if (isAndroid) await press(padOf('value-dbq'));
  else act(() => around(control('value-dbq'), ({ type }) => type === TextInput).instance.focus());
  expect([focus(), padOf('value-dbq').props.pointerEvents]).toEqual([
    ['value-dbq', '4'],
    'box-none'
  ]);

  fireEvent.changeText(control('value-dbq'), '05');
  fireEvent(control('value-dbq'), 'submitEditing');
  expect([focus(), padOf('value-dbq').props.pointerEvents]).toEqual([['value-leq', '3'], closed]);
  expect(control('value-dbq')).toHaveDisplayValue('5');
  fireEvent(control('value-leq'), 'submitEditing');
  expect(focus()).toEqual(['label', 'AB']);
});

test('Save leads to a slip, and the row stays in view as the keyboard opens', async () => {
  TextInput.prototype.measureLayout.mockImplementation((_, report) => report(0, 400, 44, 44));
  const shrinkTo = (height) =>
    fireEvent(control('rows'), 'layout', { nativeEvent: { layout: { height } } });
  shrinkTo(600);
  fireEvent.changeText(control('value-leq'), '99');
  await tap('save');
  expect([focus(), storage.parsed('tests')]).toEqual([['value-leq', '6'], null]);
  await keyboard('Show');
  shrinkTo(300);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false });
  // Android would flatten away the view that the field is measured against.
  expect(TextInput.prototype.measureLayout.mock.lastCall[0].props.collapsable).toBe(false);
  await tap('save');
  expect(storage.parsed('tests')).toMatchObject([{ raw: { leq: 6 } }]);
});

test.each(['date', 'paper'])('the %s dialog closes the keyboard', async (testID) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap(testID);
  expect(dismiss).toHaveBeenCalled();
});

test('a number that gets the focus is scrolled into view', () => {
  TextInput.prototype.measureLayout.mockImplementation((_, report) => report(0, 400, 44, 44));
  fireEvent(control('rows'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(control('value-leq'), 'focus');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false });
});

test("the label's Done closes the keyboard", () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent(control('label'), 'submitEditing');
  expect(dismiss).toHaveBeenCalled();
});

test('a second tap on the same spot cannot reach what the first one opened', async () => {
  const [window] = screen.UNSAFE_root.findAll(
    ({ props }) => props.onStartShouldSetResponderCapture
  );
  act(
    () =>
      void window.props.onStartShouldSetResponderCapture({
        nativeEvent: { pageX: 100, pageY: 400 }
      })
  );
  await tap('close');
  const [shield] = screen.UNSAFE_root.findAll(
    (element) => element.type === 'View' && styleOf(element)?.left === 78
  );
  // Android would flatten away a view that draws nothing.
  expect([shield.props.collapsable, shield.props.onStartShouldSetResponder()]).toEqual([
    false,
    true
  ]);
});
