import { KeyboardAvoidingView } from 'react-native';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Text as SvgText } from 'react-native-svg';
import { EXAMS } from '../../src/data/catalog';
import { savedTest } from '../papers';
import {
  around,
  control,
  inScroll,
  INSETS,
  keyboard,
  launch,
  openCalculator,
  slide,
  styleOf,
  tab,
  tap
} from './app';

const LARGEST = { width: 320, height: 568, fontScale: 3.1 };
const stored = { tests: [savedTest('us-history', [30, 1])] };

const withRole = (role) => screen.UNSAFE_queryAllByProps({ role })[0];
const withStyle = (element, name) =>
  around(element, (parent) => parent.type === 'View' && styleOf(parent)?.[name] !== undefined);
const footer = () => withStyle(control('save'), 'borderTopWidth');
const toastHeight = () => styleOf(withStyle(control('toast'), 'bottom')).bottom;

test('every screen and dialog clears the notch and the home bar', async () => {
  await launch({ stored });
  expect(styleOf(withRole('main')).paddingTop).toBe(INSETS.top);
  expect(styleOf(withRole('tablist'))).toMatchObject({
    height: 60 + INSETS.bottom,
    paddingBottom: INSETS.bottom
  });
  await tap('latest-test');
  expect(screen.UNSAFE_getByType(SafeAreaView).props.role).toBe('main');
  await tap('edit');
  expect([styleOf(withRole('main')).paddingTop, styleOf(control('reset')).top]).toEqual([
    INSETS.top,
    INSETS.top
  ]);
  expect(styleOf(footer()).paddingBottom).toBe(8 + INSETS.bottom);
  await tap('paper');
  expect(styleOf(withStyle(control('paper-done'), 'marginTop'))).toMatchObject({
    marginTop: INSETS.top + 4,
    marginBottom: INSETS.bottom + 4
  });
});

test('the toast clears the footer, or else the tab bar', async () => {
  await launch({ stored });
  await tap('latest-test', 'edit');
  fireEvent(footer(), 'layout', { nativeEvent: { layout: { height: 190 } } });
  await tap('reset');
  expect(toastHeight()).toBe(198);
  await tap('toast-offer', 'save');
  expect(toastHeight()).toBe(68 + INSETS.bottom);
  await tap('close');
  fireEvent(withStyle(screen.getByText('New practice test'), 'borderTopWidth'), 'layout', {
    nativeEvent: { layout: { height: 70 } }
  });
  expect(toastHeight()).toBe(138 + INSETS.bottom);
});

test('as the keyboard opens the plan joins the scroll, and the score and Save stay above it', async () => {
  await openCalculator();
  const field = control('value-mc');
  expect(inScroll('plan')).toBe(false);
  await keyboard('Show');
  expect(['plan', 'predicted-score', 'save'].map(inScroll)).toEqual([true, false, false]);
  expect(styleOf(footer()).paddingBottom).toBe(8);
  expect(control('value-mc') === field).toBe(true);
  await keyboard('Hide');
  expect(inScroll('plan')).toBe(false);

  await tap('paper');
  expect(
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).map(({ props }) => props.behavior)
  ).toEqual(['padding', 'padding']);
});

test('the tab bar does not ride above the search keyboard, and one tap picks an exam', async () => {
  await launch();
  await tab('Exams');
  await keyboard('Show');
  expect(withRole('tablist')).toBeUndefined();
  expect(
    around(control('exam-biology'), ({ props }) => props.keyboardShouldPersistTaps === 'handled')
  ).not.toBeNull();
  await keyboard('Hide');
  expect(withRole('tablist')).toBeDefined();
});

test.each(EXAMS)(
  '$name at 200% text pins only the score and Save, and widens its fields',
  async ({ id, formats }) => {
    await openCalculator(id, { ...LARGEST, fontScale: 2 });
    formats['2025-26'].forEach((section) => slide(section.id, section.maxRaw));
    expect(control('predicted-score')).toHaveTextContent('5');
    expect(['plan', 'next-score', 'predicted-score', 'save'].map(inScroll)).toEqual([
      true,
      true,
      false,
      false
    ]);
    expect(styleOf(control('value-mc'))).toMatchObject({ width: 88, height: 44 });
  }
);

test('text a little larger moves the plan into the scroll, and its route under it', async () => {
  await openCalculator('us-history', { fontScale: 1.3 });
  expect([inScroll('plan'), styleOf(control('plan-route')).position]).toEqual([true, undefined]);
  expect(styleOf(withStyle(control('next-score'), 'height')).height).toBe(24);
});

test('at the largest text, Reset has room, days stay apart and the sheet widens its fields', async () => {
  await openCalculator('us-history', LARGEST);
  expect(styleOf(withStyle(control('close'), 'paddingRight'))).toMatchObject({
    minHeight: 20 * 3.1,
    paddingRight: 76 * 3.1
  });
  expect(styleOf(control('save')).minHeight).toBeGreaterThan((20 + 24) * 3.1);
  expect(within(control('predicted-score')).getByText('1').props.maxFontSizeMultiplier).toBe(1.5);
  await tap('date');
  expect(within(control('day-2027-01-28')).getByText('28').props.maxFontSizeMultiplier).toBe(2);
  await tap('day-2027-01-04', 'paper');
  expect(styleOf(control('question-count')).width).toBeCloseTo(66 * 3.1);
});

test.each([
  [1, [13], [11]],
  [1.5, [19.5], [16.5]],
  [3.1, [26], [22]]
])(
  "at %d× text the scale's labels are %j and the chart's %j",
  async (fontScale, onScale, onChart) => {
    const sizes = () => [
      ...new Set(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.fontSize))
    ];
    await launch({ stored, window: { fontScale } });
    expect(sizes()).toEqual(onScale);
    await tab('Progress');
    expect(sizes()).toEqual(onChart);
    expect(control('chart').findByType(Svg).props.height).toBe((230 * onChart[0]) / 11);
  }
);

test('a toast sits on the keyboard where there is no footer', async () => {
  await launch({ stored });
  await tap('used-us-history', 'test-row', 'delete', 'confirm-delete');
  await keyboard('Show');
  expect(toastHeight()).toBe(8);
});

test('on a short phone the keyboard leaves only the score pinned above the rows', async () => {
  await openCalculator('us-history', { width: 375, height: 667 });
  expect(inScroll('next-score')).toBe(false);
  await keyboard('Show');
  expect(inScroll('next-score')).toBe(true);
});

test('large text on a tall phone stacks the rows, widens the badges and caps the captions', async () => {
  await openCalculator('us-history', { fontScale: 2 });
  slide('mc', 30);
  expect(inScroll('paper')).toBe(true);
  expect(styleOf(withStyle(control('gain-dbq'), 'width'))).toMatchObject({ width: 92, height: 36 });
  const capOf = (words) => screen.getByText(words).props.maxFontSizeMultiplier;
  expect(['Predicted', 'Composite'].map(capOf)).toEqual([2, 2]);
  await tap('close');
  expect(capOf('Settings')).toBe(1.4);
});
