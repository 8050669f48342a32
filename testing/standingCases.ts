import type { FormatYear, SetupSettings } from '../src/data/types';

/** In exam order. Null is a section skipped or untried. */
type Values = (number | null)[];

type StandingCase = {
  why: string;
  exam: string;
  /** Oldest first. */
  tests: { values: Values; year?: FormatYear; settings?: SetupSettings }[];
  values: Values;
  composite: number;
  score: string;
  tryNext?: string;
};

export const STANDING_CASES: StandingCase[] = [
  {
    why: 'one essay and nothing else yet',
    exam: 'us-history',
    tests: [{ values: [null, null, null, null, 5, null] }],
    values: [null, null, null, null, 5, null],
    composite: 71.4,
    score: '4',
    tryNext: 'mc'
  },
  {
    why: 'five parts add up; the last alone said 5',
    exam: 'us-history',
    tests: [
      { values: [18, null, null, null, null, null], settings: { questions: 25 } },
      { values: [null, null, null, null, 3, null] },
      { values: [null, 2, 2, 1, null, null] },
      { values: [null, null, null, null, null, 3] },
      { values: [null, 3, null, null, null, null] }
    ],
    values: [40, 3, 2, 1, 3, 3],
    composite: 60.6,
    score: '4'
  },
  {
    why: 'parts overtake a weak mock',
    exam: 'us-history',
    tests: [
      { values: [25, 1, 1, 1, 2, 2] },
      { values: [null, null, null, null, 5, null] },
      { values: [42, null, null, null, null, null] },
      { values: [null, null, null, null, null, 5] },
      { values: [null, null, null, null, 7, null] }
    ],
    values: [42, 1, 1, 1, 7, 5],
    composite: 74.7,
    score: '4'
  },
  {
    why: 'a whole test stands by itself',
    exam: 'us-history',
    tests: [{ values: [null, null, null, null, 7, null] }, { values: [38, 2, 2, 1, 4, 3] }],
    values: [38, 2, 2, 1, 4, 3],
    composite: 60.5,
    score: '4'
  },
  {
    why: 'a short quiz replaces only 10 of the 55 questions',
    exam: 'us-history',
    tests: [
      { values: [30, 2, 2, 2, 4, 3] },
      { values: [10, null, null, null, null, null], settings: { questions: 10 } }
    ],
    values: [35, 2, 2, 2, 4, 3],
    composite: 60.6,
    score: '4'
  },
  {
    why: 'Monday and Thursday; a real 0 counts',
    exam: 'calculus-ab',
    tests: [
      { values: [33, null, null, null, null, null, null] },
      { values: [null, 5, 4, 0, 6, 3, 4] }
    ],
    values: [33, 5, 4, 0, 6, 3, 4],
    composite: 57,
    score: '4'
  },
  {
    why: 'a total of two questions is a part',
    exam: 'calculus-ab',
    tests: [
      { values: [30, 5, 5, 5, 5, 5, 5] },
      { values: [30, 17], settings: { freeResponsePoints: 18 } }
    ],
    values: [30, 6, 6, 7, 6, 6, 6],
    composite: 67.6,
    score: '4 or 5'
  },
  {
    why: 'one total is spread so that it still sums to 21',
    exam: 'biology',
    tests: [
      { values: [38, 21], settings: { freeResponsePoints: 34 } },
      { values: [40, null, null, null, null, null, null] }
    ],
    values: [40, 6, 5, 3, 2, 3, 2],
    composite: 64.2,
    score: '3 or 4'
  },
  {
    why: 'tasks carry over to the newer format',
    exam: 'physics-1',
    tests: [
      { values: [24, 5, 6, 5, 4] },
      { values: [30, null, null, null, null], year: '2026-27' }
    ],
    values: [30, 5, 6, 5, 4],
    composite: 60.7,
    score: '4'
  },
  {
    why: 'the older tasks are other tasks',
    exam: 'statistics',
    tests: [
      { values: [28, 3, 3, 2, 2, 3, 2] },
      { values: [null, 7, null, null, null], year: '2026-27' }
    ],
    values: [29, 7, null, null, null],
    composite: 69.5,
    score: '4 or 5',
    tryNext: 'frq2'
  },
  {
    why: 'combined results use the estimated cutoffs',
    exam: 'chemistry',
    tests: [
      {
        values: [35, 5, 5, 5, 2, 2, 2, 2],
        settings: { worksheet: { total: 100, cutoffs: [27, 42, 58, 72] } }
      },
      { values: [null, 8, null, null, null, null, null, null] }
    ],
    values: [35, 8, 5, 5, 2, 2, 2, 2],
    composite: 57.4,
    score: '4'
  }
];
