import { savedTest } from '../../testing/examples';

const tests = [
  savedTest('biology', [29, 4, 4, 4, 4, 2, 3], '2026-12-23'),
  savedTest('physics-c-em', [25, 6, 7, 6, 5], '2026-12-30'),
  savedTest('physics-c-em', [30, 6, 7, 6, 5], '2027-01-04', {
    formatYear: '2023-24',
    raw: { mc: 30, frq1: 12 }
  }),
  savedTest('physics-c-em', [26, 6, 8, 6, 5], '2027-01-05', {
    label: 'Alexandria Montgomery-Featherstonehaugh'
  })
];

const WORKSHEET = { total: 108, cutoffs: [33, 41, 54, 67] };
const part = savedTest('calculus-bc', [9, null], '2027-01-06', {
  year: '2026-27',
  paper: { questions: 15, freeResponsePoints: 54, worksheet: WORKSHEET }
});
const zeros = savedTest('calculus-bc', [30]);
const classful = Array.from({ length: 10 }, (_, index) =>
  savedTest('calculus-bc', [20 + index, 5], '2026-12-01', { label: `No. ${index}` })
);

/** Every screen and dialog: where it is, what is stored, and the test IDs to tap to get there. */
const SCREENS = [
  { name: 'empty Home', path: '/' },
  { name: 'empty Progress', path: '/progress' },
  { name: 'Home with a notice', path: '/', stored: { tests: '{oops' } },
  { name: 'Home', path: '/', stored: { tests } },
  { name: 'Exams', path: '/exams' },
  { name: 'Progress', path: '/progress' },
  { name: 'the exam switch', path: '/progress', taps: ['switch-exam'] },
  { name: 'Test Detail', path: `/test/${tests[3].id}` },
  { name: 'an older test', path: `/test/${tests[2].id}` },
  { name: 'Edit', path: `/test/${tests[3].id}`, taps: ['edit'] },
  { name: 'Settings', path: '/settings' },
  { name: 'the confirm dialog', path: '/settings', taps: ['delete-all'] },
  { name: 'an untouched Calculator', path: '/calculator/statistics' },
  { name: 'skipped blanks', path: '/calculator/us-history', taps: ['increase-dbq', 'skip-blanks'] },
  { name: 'the month grid', path: '/calculator/biology', taps: ['date'] },
  {
    name: 'the question on leaving Edit',
    path: `/test/${tests[3].id}`,
    taps: ['edit', 'increase-mc', 'close']
  },
  { name: 'Home with a part', path: '/', stored: { tests: [...classful, zeros, part] } },
  { name: 'Progress with its filter', path: '/progress' },
  { name: 'a part', path: `/test/${part.id}` },
  { name: 'a test with zeros', path: `/test/${zeros.id}` },
  { name: 'the setup sheet', path: '/calculator/calculus-bc', taps: ['paper'] },
  {
    name: 'its messages',
    path: '/calculator/chemistry',
    taps: ['paper', 'one-total', 'worksheet', 'paper-done']
  }
];

export async function onEveryScreen(app, check) {
  for (const { name, path, stored, taps = [] } of SCREENS) {
    await app.open(path, stored);
    for (const testID of taps) await app.id(testID).tap();
    await check(name);
  }
}
