import { savedTest } from '../../../testing/examples';
import { classDaysOf } from './classDays';
import { examSummaries, historyOf, inDateOrder, isWorthFiltering, summaryOf } from './history';
import { lastExamId, newestWrite } from './lastExam';

const early = savedTest('biology', [50], '2026-11-01');
const tied = savedTest('biology', [50], '2026-12-01');
const latest = savedTest('biology', [20], '2026-12-01');
const backdated = savedTest('chemistry', [60], '2026-10-01');
const all = inDateOrder([latest, backdated, tied, early]);

const dbq = (points, takenOn, label) =>
  savedTest('us-history', [null, null, null, null, points, null], takenOn, { label });
const classOf = (labels, takenOn) => labels.map((label, index) => dbq(index % 8, takenOn, label));

test('latest goes by the day taken and then by when it was saved; a tie for best goes to the more recent', () => {
  expect(examSummaries(all)).toMatchObject([
    { tests: [early, tied, latest], latest: { test: latest } },
    { tests: [backdated], latest: { test: backdated } }
  ]);
  expect(historyOf([early, tied, latest])).toMatchObject({
    best: { test: tied },
    latest: { test: latest }
  });
});

test('a standing with a section untried is best only while there is no other', () => {
  const [perfect, mock] = [dbq(7), savedTest('us-history', [30, 2, 2, 2, 4, 3])];
  expect(historyOf([perfect, dbq(3)]).best.test).toBe(perfect);
  expect(historyOf([perfect, mock]).best.test).toBe(mock);
});

test('a perfect quiz is not best by itself', () => {
  const quiz = savedTest('us-history', [10, 2, 2, 2, 4, 3], undefined, {
    paper: { questions: 10 }
  });
  expect(historyOf([savedTest('us-history', [30, 2, 2, 2, 4, 3]), quiz]).best.composite).toBe(60.6);
});

test.each([
  ['eight labels', [...'ABCDEFGH'], 1],
  ['seven labels and a test without one', [...'ABCDEFG', undefined], 0],
  ['one name spelled two ways', [...'ABCDEF', 'Zoë O’Brien', 'zoe obrien'], 0]
])('a date with %s', (_, labels, classDays) => {
  expect(classDaysOf(classOf(labels))).toHaveLength(classDays);
});

test.each([
  ['a class day', [...'ABCDEFGH'], true],
  ['nine tests of one student', [...'AAAAAAAAA'], false],
  ['ten tests, one with a label', ['A', ...Array(9)], true],
  ['ten tests without labels', [...Array(10)], false]
])('the filter with %s', (_, labels, isOffered) => {
  expect(isWorthFiltering(classOf(labels))).toBe(isOffered);
});

test('with a class day nothing is combined, and class days come newest first', () => {
  const essay = savedTest('us-history', [null, null, null, null, null, 3], '2027-01-05');
  const tests = [
    ...classOf([...'ABCDEFGH'], '2026-12-01'),
    ...classOf([...'ABCDEFGH'], '2027-01-04'),
    essay
  ];
  for (const { classDays, latest: last } of [summaryOf(tests), historyOf(tests)]) {
    expect(classDays.map(({ day }) => day)).toEqual(['2027-01-04', '2026-12-01']);
    expect([last.raw, last.composite]).toEqual([{ leq: 3 }, 50]);
  }
});

test.each([
  ['the last saved, whatever its date', undefined, 'chemistry'],
  ['one looked at since', { examId: 'biology', afterWrite: newestWrite(all) }, 'biology'],
  [
    'not one looked at before that save',
    { examId: 'biology', afterWrite: latest.updatedAt },
    'chemistry'
  ],
  ['not one without tests', { examId: 'psychology', afterWrite: newestWrite(all) }, 'chemistry']
])('the last exam is %s', (_, look, examId) => expect(lastExamId(all, look)).toBe(examId));
