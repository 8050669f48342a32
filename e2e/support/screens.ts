import { savedTest } from '../../testing/papers';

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
  { name: 'the month grid', path: '/calculator/biology', taps: ['date'] }
];

export async function onEveryScreen(app, check) {
  for (const { name, path, stored, taps = [] } of SCREENS) {
    await app.open(path, stored);
    for (const testID of taps) await app.id(testID).tap();
    await check(name);
  }
}
