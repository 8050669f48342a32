import { Appearance, Linking, Modal } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import * as splash from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES } from '../../src/theme/palettes';
import storage from '../memoryStorage';
import { savedTest } from '../examples';
import {
  back,
  control,
  isAndroid,
  isShown,
  launch,
  openCalculator,
  press,
  slide,
  styleOf,
  tab,
  tap
} from './app';

// Importing the app holds the launch screen, before any test clears the mocks.
const timesHeld = splash.preventAutoHideAsync.mock.calls.length;
const stored = { tests: [savedTest('us-history', [30, 1])] };

test('the launch screen stays until the data is read, and nothing waits for a link', async () => {
  let finishReading;
  jest
    .spyOn(storage, 'getItem')
    .mockReturnValueOnce(new Promise((resolve) => (finishReading = resolve)));
  await launch({ stored });
  expect([timesHeld, splash.hide.mock.calls.length]).toEqual([1, 0]);
  await act(async () => finishReading(null));
  expect(splash.hide).toHaveBeenCalledTimes(1);
  expect(isShown('latest-test')).toBe(true);
  expect(Linking.getInitialURL).not.toHaveBeenCalled();
  expect(styleOf(screen.getByText('Your scores'))).toMatchObject({
    fontFamily: 'Inter',
    fontWeight: '700'
  });
});

test("the theme reaches the window, the keyboard, the status bar and Android's buttons", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch();
  await tab('Settings');
  for (const [choice, system, scheme, bars] of [
    ['Dark', 'dark', 'dark', 'light'],
    ['System', 'unspecified', 'light', 'dark']
  ]) {
    await press(screen.getByText(choice));
    expect(setColorScheme).toHaveBeenLastCalledWith(system);
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES[scheme].page);
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(bars);
    expect(NavigationBar.setStyle.mock.lastCall).toEqual(isAndroid ? [bars] : undefined);
  }
});

test.each([
  ["Android's Back", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ["VoiceOver's escape", () => fireEvent(control('day-2027-01-04'), 'accessibilityEscape')]
])('%s closes only the dialog', async (_, dismiss) => {
  await openCalculator();
  await tap('date');
  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
    transparent: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true
  });
  dismiss();
  expect([isShown('day-2027-01-04'), isShown('save')]).toEqual([false, true]);
});

// iOS has no back button.
if (isAndroid) {
  test('Back leads from any tab to Home, and from Home out', async () => {
    await launch({ stored });
    for (const name of ['Exams', 'Progress', 'Settings', 'Home', 'Exams', 'Settings'])
      await tab(name);
    expect([await back(), isShown('latest-test'), await back()]).toEqual([true, true, false]);
    for (const name of ['Exams', 'Home']) await tab(name);
    expect(await back()).toBe(false);
  });

  test('Back leaves the Calculator, and the draft is there on return', async () => {
    await openCalculator();
    slide('dbq', 5);
    await back();
    await tap('exam-us-history');
    expect(control('value-dbq')).toHaveDisplayValue('5');
  });

  test('Back asks before it drops an edit, then retraces the way there', async () => {
    await launch({ stored });
    await tap('used-us-history', 'test-row', 'edit');
    slide('dbq', 5);
    expect(await back()).toBe(true);
    expect(control('value-dbq')).toHaveDisplayValue('5');
    await tap('confirm-discard');
    for (const testID of ['test-detail', 'chart', 'latest-test']) {
      expect(isShown(testID)).toBe(true);
      await back();
    }
    expect(storage.parsed('tests')).toEqual(stored.tests);
  });
}

test('a screen reader takes the score, the chart and each fact as one item', async () => {
  await launch({ stored });
  await tap('used-us-history');
  expect(screen.getByRole('img', { name: /^Chart of 1 test/ })).toBeOnTheScreen();
  await tap('trends');
  expect(control('trend-mc').props.accessible).toBe(true);
  await tap('test-row', 'edit');
  expect(control('predicted-score').props.accessible).toBe(true);
});
