import { savedTest } from '../../../testing/examples';
import { examHistories, inDateOrder } from './history';

const early = savedTest('biology', [50], '2026-11-01');
const tied = savedTest('biology', [50], '2026-12-01');
const latest = savedTest('biology', [20], '2026-12-01');
const backdated = savedTest('chemistry', [60], '2026-10-01');

test('latest goes by the day taken and then by when it was saved; a tie for best goes to the more recent', () => {
  expect(examHistories(inDateOrder([latest, backdated, tied, early]))).toEqual([
    { examId: 'biology', tests: [early, tied, latest], best: tied, latest },
    { examId: 'chemistry', tests: [backdated], best: backdated, latest: backdated }
  ]);
});

test('a part is best or latest only while its exam has no whole paper', () => {
  const part = savedTest('biology', [60, null, null, null, null, null, null], '2026-12-20');
  expect(examHistories([early, part])).toMatchObject([
    { tests: [early, part], best: early, latest: early }
  ]);
  expect(examHistories([part])).toMatchObject([{ best: part, latest: part }]);
});
