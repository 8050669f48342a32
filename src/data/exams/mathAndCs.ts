import { examsIn, freeResponse, multipleChoice, withQuestions } from '../builders';

const CALCULUS_SECTIONS = [
  multipleChoice(45, [1, 2]),
  freeResponse('frq1', 'FRQ 1', 9, [1, 12]),
  freeResponse('frq2', 'FRQ 2', 9, [1, 12]),
  freeResponse('frq3', 'FRQ 3', 9, [1, 12]),
  freeResponse('frq4', 'FRQ 4', 9, [1, 12]),
  freeResponse('frq5', 'FRQ 5', 9, [1, 12]),
  freeResponse('frq6', 'FRQ 6', 9, [1, 12])
];

const PRECALCULUS_SECTIONS = [
  multipleChoice(40, [5, 8]),
  freeResponse('frq1', 'FRQ 1: Functions', 6, [3, 32]),
  freeResponse('frq2', 'FRQ 2: Non-periodic', 6, [3, 32]),
  freeResponse('frq3', 'FRQ 3: Periodic', 6, [3, 32]),
  freeResponse('frq4', 'FRQ 4: Symbolic', 6, [3, 32])
];

const CALCULUS_FORMATS = {
  '2025-26': CALCULUS_SECTIONS,
  '2026-27': withQuestions(42, CALCULUS_SECTIONS)
};

export const MATH_AND_CS = examsIn('Math & CS', [
  {
    id: 'calculus-ab',
    name: 'Calculus AB',
    nicknames: ['calc ab', 'ab calc', 'ab'],
    formats: CALCULUS_FORMATS,
    cutoffs: { s2: 23, s3: 41, s4: 52, s5: 66 },
    cutoffRange: { s2: [14, 34.3], s3: [35, 45], s4: [46, 55], s5: [63.9, 77] }
  },
  {
    id: 'calculus-bc',
    name: 'Calculus BC',
    nicknames: ['calc bc', 'bc calc', 'bc'],
    formats: CALCULUS_FORMATS,
    cutoffs: { s2: 26, s3: 39, s4: 51, s5: 63 },
    cutoffRange: { s2: [17, 32.4], s3: [35, 46], s4: [46, 55], s5: [61, 70] }
  },
  {
    id: 'precalculus',
    name: 'Precalculus',
    nicknames: ['precalc', 'appc'],
    formats: {
      '2025-26': PRECALCULUS_SECTIONS,
      '2026-27': withQuestions(42, PRECALCULUS_SECTIONS)
    },
    cutoffs: { s2: 27, s3: 38, s4: 53, s5: 68 },
    cutoffRange: { s2: [15, 31], s3: [27, 42], s4: [46, 56], s5: [63, 75] }
  },
  {
    id: 'statistics',
    name: 'Statistics',
    nicknames: ['stats'],
    formats: {
      '2025-26': [
        multipleChoice(40, [1, 2]),
        freeResponse('frq1', 'FRQ 1', 4, [3, 40]),
        freeResponse('frq2', 'FRQ 2', 4, [3, 40]),
        freeResponse('frq3', 'FRQ 3', 4, [3, 40]),
        freeResponse('frq4', 'FRQ 4', 4, [3, 40]),
        freeResponse('frq5', 'FRQ 5', 4, [3, 40]),
        freeResponse('frq6', 'Investigative task', 4, [1, 8])
      ],
      '2026-27': [
        multipleChoice(42, [1, 2]),
        freeResponse('frq1', 'FRQ 1: Collecting data', 10, [1, 8]),
        freeResponse('frq2', 'FRQ 2: Analyzing data', 10, [1, 8]),
        freeResponse('frq3', 'FRQ 3: Inference', 10, [1, 8]),
        freeResponse('frq4', 'FRQ 4: Multi-focus', 10, [1, 8])
      ]
    },
    cutoffs: { s2: 33, s3: 44, s4: 57, s5: 70 },
    cutoffRange: { s2: [28, 39], s3: [37, 48], s4: [49, 61], s5: [63, 77] }
  },
  {
    id: 'cs-principles',
    name: 'Computer Science Principles',
    nicknames: ['csp', 'apcsp', 'cs', 'comp sci', 'cs principles'],
    formats: {
      '2025-26': [multipleChoice(70, [7, 10]), freeResponse('create', 'Create task', 6, [3, 10])]
    },
    cutoffs: { s2: 45, s3: 62, s4: 79, s5: 90 },
    cutoffRange: { s2: [40, 53], s3: [57, 67], s4: [72, 85], s5: [84, 95] }
  }
]);
