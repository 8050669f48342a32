import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  StyleSheet
} from 'react-native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '../../App';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { install } from '../restart';

export const isAndroid = Platform.OS === 'android';
export const INSETS = { top: 47, bottom: 34 };
export const CLOSE_CALL = { mc: 34, saq1: 2, saq2: 2, saq3: 1, dbq: 4, leq: 3 };

const backListeners = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  jest.clearAllMocks();
  globalThis.focusedField = undefined;
  useKeyboardHeight.setState(0);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** The system slider and the drawings are hidden from screen readers, which get words instead. */
export const control = (testID) =>
  screen.getByTestId(testID, { includeHiddenElements: /^(slider|scale|gain)-/.test(testID) });
export const isShown = (testID) => screen.queryByTestId(testID) !== null;
export const inScroll = (testID) => within(control('rows')).queryByTestId(testID) !== null;
export const styleOf = (element) => StyleSheet.flatten(element.props.style);

/** The nearest element around this one that passes the check. */
export function around(element, check) {
  let parent = element.parent;
  while (parent && !check(parent)) parent = parent.parent;
  return parent;
}

export const settle = () => act(async () => void (await jest.advanceTimersByTimeAsync(50)));

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export async function tap(...testIDs) {
  for (const testID of testIDs) await press(screen.getAllByTestId(testID)[0]);
}

export const tab = (name) => press(screen.getByRole(isAndroid ? 'tab' : 'button', { name }));

export const slide = (sectionId, value) =>
  fireEvent(control(`slider-${sectionId}`), 'valueChange', value);
export const slideIn = (values) =>
  Object.entries(values).forEach(([id, value]) => slide(id, value));

export async function launch({ stored, window } = {}) {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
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
  let isHandled;
  act(() => void (isHandled = [...backListeners].reverse().some((listener) => listener())));
  await settle();
  return isHandled;
}

/** Sends only the event on which this platform makes room for its keyboard. */
export async function keyboard(change) {
  const endCoordinates = { height: 336, screenY: 508 };
  act(() =>
    DeviceEventEmitter.emit(`keyboard${isAndroid ? 'Did' : 'Will'}${change}`, { endCoordinates })
  );
  await settle();
}

export async function returnToApp() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener('active')
    )
  );
  await settle();
}

/** The focused field, and the text selected in it. */
export function focus() {
  const { props, selection } = globalThis.focusedField;
  return [props.testID, selection && props.value.slice(...selection)];
}
