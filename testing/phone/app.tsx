import { AppState, BackHandler, Dimensions, Modal, StyleSheet } from 'react-native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '../../App';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { install } from '../restart';
import { press } from './device/finger';
import { AT_REST, isAndroid, phone } from './device/phones';
import { settle } from './device/system';

export { isAndroid, press, settle };

export const CLOSE_CALL = { mc: 34, saq1: 2, saq2: 2, saq3: 1, dbq: 4, leq: 3 };

const backListeners = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  jest.clearAllMocks();
  useKeyboardHeight.setState(0);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** The system slider and the drawings are hidden from screen readers, which get words instead. */
export const control = (testID) =>
  screen.getByTestId(testID, { includeHiddenElements: /^(slider|scale|target)-/.test(testID) });
export const isShown = (testID) => screen.queryByTestId(testID) !== null;
export const inScroll = (testID) => within(control('rows')).queryByTestId(testID) !== null;
export const styleOf = (element) => StyleSheet.flatten(element.props.style);

/** The nearest element around this one that passes the check. */
export function around(element, check) {
  let parent = element.parent;
  while (parent && !check(parent)) parent = parent.parent;
  return parent;
}

export async function tap(...testIDs) {
  for (const testID of testIDs) await press(screen.getAllByTestId(testID)[0]);
}

export const tab = (name) => press(screen.getByLabelText(name));

export const slide = (sectionId, value) =>
  fireEvent(control(`slider-${sectionId}`), 'valueChange', value);

/** Puts a finger on each slider, and moves it. */
export async function slideIn(values) {
  for (const [id, value] of Object.entries(values)) {
    await press(control(`slider-${id}`));
    slide(id, value);
  }
  await settle();
}

/** Taps each field and types: over what is selected, or else at the end. */
export async function type(texts) {
  for (const [testID, keys] of Object.entries(texts)) {
    await tap(testID);
    const { value } = control(testID).props;
    const [start, end] = phone.selection ?? [value.length, value.length];
    phone.selection = undefined;
    fireEvent.changeText(control(testID), value.slice(0, start) + keys + value.slice(end));
    await settle();
  }
}

export async function launch({ stored, window } = {}) {
  const { width, height, fontScale } = Object.assign(phone, AT_REST, window);
  const size = { width, height, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  install(stored);
  render(<App />);
  await settle();
}

export async function openCalculator(examId = 'us-history', window = {}) {
  await launch({ window });
  await tab('Exams');
  await tap(`exam-${examId}`);
}

/** Presses Android's Back, and tells whether the app stays open. */
export async function back() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  let isHandled = true;
  // The keyboard goes, but its field keeps the focus.
  if (phone.hasKeyboard) phone.wantsKeyboard = false;
  else if (dialog) fireEvent(dialog, 'requestClose');
  else act(() => void (isHandled = backListeners.toReversed().some((listener) => listener())));
  await settle();
  await settle(600);
  return isHandled;
}

export async function closeKeyboard() {
  act(() => phone.focused.blur());
  await settle();
}

export async function returnToApp() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active')
    )
  );
  await settle();
}

/** The focused field, and the text selected in it. */
export function focus() {
  const { testID, value } = phone.focused.props;
  return [testID, phone.selection && value.slice(...phone.selection)];
}
