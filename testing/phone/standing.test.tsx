import { screen } from '@testing-library/react-native';
import { savedTest } from '../examples';
import { closeKeyboard, control, isShown, launch, slideIn, tab, tap, type } from './app';
import { layoutFaults } from './device/faults';
import { isInView, placeOf } from './device/finger';
import { PHONES } from './device/phones';

describe.each([
  ['small', 1],
  ['small', 2],
  ['large', 1]
])('on a %s phone at %d× text', (size, fontScale) => {
  const window = { ...PHONES[size], fontScale };

  test('a part added from Progress moves the standing, and its screens fit', async () => {
    const tests = [savedTest('us-history', [42, 2, 2, 1, null, 3])];
    await launch({ stored: { tests }, window });
    expect(control('next-step-us-history')).toHaveTextContent('Try the DBQ next');
    expect(layoutFaults()).toEqual([]);
    await tap('latest-test', 'trends');
    expect(layoutFaults()).toEqual([]);

    await tap('add-result');
    await slideIn({ dbq: 5 });
    await tap('skip-blanks', 'save');
    expect(control('toast')).toHaveTextContent(/Your standing is now 4 \(67%\)/);
    await tap('close');
    expect(control('progress-summary')).toHaveTextContent('Best: 4 (67%) · Latest: 4 (67%)');
    await tap('test-row');
    expect(isInView(placeOf(control('edit')))).toBe(true);
    expect(layoutFaults()).toEqual([]);
    await tap('close');
    await tab('Home');
    expect(control('latest-test')).toHaveTextContent(/67%.*Last added: DBQ 5 \/ 7/);
  });

  test('class days fold beyond five, and give way to one student’s standing', async () => {
    const tests = [1, 2, 3, 4, 5, 6].flatMap((day) =>
      [...'ABCDEFGH'].map((label) => savedTest('biology', [30 + day], `2026-12-0${day}`, { label }))
    );
    await launch({ stored: { tests }, window });
    await tab('Progress');
    expect(screen.getAllByTestId('class-day')).toHaveLength(5);
    expect(layoutFaults()).toEqual([]);
    await type({ 'label-filter': 'c' });
    expect(control('labels-found')).toHaveTextContent('6 of 48 saved tests · C');
    expect([isShown('class-day'), isShown('trends')]).toEqual([false, true]);
    await closeKeyboard();
    expect(layoutFaults()).toEqual([]);
  });
});
