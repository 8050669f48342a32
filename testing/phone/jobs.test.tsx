import { screen } from '@testing-library/react-native';
import storage from '../memoryStorage';
import { savedTest } from '../examples';
import released from '../released/1.0.0.json';
import {
  CLOSE_CALL,
  control,
  focus,
  isShown,
  launch,
  openCalculator,
  press,
  returnToApp,
  settle,
  slide,
  slideIn,
  tab,
  tap,
  type
} from './app';

const planLines = () => screen.getAllByTestId('plan-line');

test('pick, slide, plan, save, correct, look back, edit and delete', async () => {
  await launch();
  await press(screen.getByText('Pick an exam'));
  await type({ 'exam-search': 'apush exam' });
  await tap('exam-us-history');
  expect(control('save')).toBeDisabled();
  await slideIn(CLOSE_CALL);
  await tap('goal-5');
  expect(control('predicted-score')).toHaveTextContent('3 or 4');
  expect(control('composite')).toHaveTextContent('57.6%');
  expect(control('goal-5')).toBeSelected();
  expect(planLines()[0]).toHaveTextContent('+3 more points on the DBQ 4 → 7');

  await tap('save');
  expect(control('toast')).toHaveTextContent('Saved 3 or 4 (57.6%)');
  await type({ label: 'AB' });
  await tap('date', 'day-2027-01-04', 'update');
  expect(storage.parsed('tests')).toMatchObject([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      composite: 57.6,
      label: 'AB',
      takenOn: '2027-01-04'
    }
  ]);

  await tap('close');
  await tab('Home');
  expect(control('latest-test')).toHaveTextContent(/US History · AB.*3 or 4.*57.6%Jan 4, 2027/);
  expect(control('next-step-us-history')).toHaveTextContent(
    'For a 5: +3 more points on the DBQ, and more'
  );
  await tap('used-us-history');
  expect(control('chart')).toHaveAccessibleName(/^Chart of 1 test/);
  await tap('test-row', 'edit');
  slide('dbq', 6);
  await tap('save');
  expect(control('test-detail')).toHaveTextContent(/64.8%/);

  await tap('delete', 'confirm-delete');
  expect(screen.getByText('Save a practice test to see your chart')).toBeOnTheScreen();
  expect(storage.parsed('tests')).toEqual([]);
});

test('the balanced route, in the Calculator and on Test Detail', async () => {
  await openCalculator();
  await slideIn({ mc: 38, saq1: 2, saq2: 2, saq3: 2, dbq: 4, leq: 3 });
  await tap('goal-5', 'plan-route', 'save');
  expect(control('target-mc')).toHaveTextContent('to 45');
  await tap('close');
  await tab('Home');
  await tap('latest-test');
  expect(planLines()[1]).toHaveTextContent('+7 more correct on Multiple choice 38 → 45');
  expect(control('result-dbq')).toHaveTextContent(/to 6/);
});

test('the sheet sets the counts and a worksheet, and refuses a bad entry', async () => {
  await openCalculator('calculus-ab');
  await tap('format-2026-27', 'paper', 'one-total', 'worksheet');
  expect(control('worksheet')).toBeChecked();
  await type({
    'question-count': '45',
    'worksheet-total': '108',
    'worksheet-2': '33',
    'worksheet-3': '30',
    'worksheet-4': '54',
    'worksheet-5': '67'
  });
  await tap('paper-done');
  expect(screen.getByText('Must be above 33, the cutoff for a 2')).toBeOnTheScreen();
  expect(focus()).toEqual(['worksheet-3', '30']);
  await type({ 'worksheet-3': '41' });
  await tap('paper-done');
  await slideIn({ mc: 23, fr: 26 });
  expect(control('predicted-score')).toHaveTextContent('4');
  expect(control('slider-fr').props.maximumValue).toBe(54);

  await type({ 'value-fr': '' });
  await tap('skip-blanks');
  expect(planLines()[0]).toHaveTextContent('For a 4, you need 26 of 54 on Free response');
});

test('one essay is pick, slide, skip and Save', async () => {
  await openCalculator();
  await slideIn({ dbq: 5 });
  expect(control('blanks')).toHaveTextContent('5 blank rows count as 0Skip them → 4');
  await tap('skip-blanks', 'save');
  expect(control('value-mc').props.placeholder).toBe('–');
  expect(storage.parsed('tests')).toMatchObject([{ raw: { dbq: 5 }, composite: 71.4 }]);
});

test('the toast offers to skip blanks, and to undo a Reset', async () => {
  await openCalculator();
  slide('mc', 44);
  await tap('reset', 'toast-offer', 'save', 'toast-offer');
  expect(storage.parsed('tests')).toMatchObject([{ raw: { mc: 44 }, composite: 80 }]);
});

test('Progress filters by label, and switches exam', async () => {
  const chemistry = savedTest('chemistry', [30], '2026-12-01');
  const tests = Array.from({ length: 10 }, (_, index) =>
    savedTest('biology', [20 + index], '2027-01-04', { label: index % 2 ? 'Zoë' : 'Max' })
  );
  await launch({ stored: { tests: [chemistry, ...tests] } });
  await tab('Progress');
  await type({ 'label-filter': 'zoe' });
  await settle();
  await tap('trends');
  expect(control('trend-mc')).toHaveTextContent(/25 → 27 → 29 of 60/);
  await tap('switch-exam', 'switch-chemistry');
  expect(control('progress-summary')).toHaveTextContent(/25%/);
});

test('what release 1.0.0 stored opens, and Settings deletes it all', async () => {
  await launch({ stored: released });
  expect(screen.getAllByTestId(/^used-/)).toHaveLength(23);
  await tab('Settings');
  await tap('delete-all', 'confirm-delete');
  await tab('Home');
  expect(screen.getByText('No practice tests yet')).toBeOnTheScreen();
});

test('a return to the app reads the tests and the day afresh', async () => {
  await launch();
  storage.values.set('tests', JSON.stringify([savedTest('biology', [30])]));
  jest.setSystemTime(new Date(2027, 0, 12, 12));
  expect(isShown('streak')).toBe(false);
  await returnToApp();
  expect(control('streak')).toHaveTextContent('1-week streakPractice this week to keep it');
});
