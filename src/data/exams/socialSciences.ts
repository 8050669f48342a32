import { examsIn, freeResponse, multipleChoice } from '../builders';

const ECONOMICS_SECTIONS = [
  multipleChoice(60, [2, 3]),
  freeResponse('frq1', 'Long FRQ', 10, [1, 6]),
  freeResponse('frq2', 'Short FRQ 1', 5, [1, 12]),
  freeResponse('frq3', 'Short FRQ 2', 5, [1, 12])
];

export const SOCIAL_SCIENCES = examsIn('Social Sciences', [
  {
    id: 'psychology',
    name: 'Psychology',
    nicknames: ['psych'],
    formats: {
      '2025-26': [
        multipleChoice(75, [2, 3]),
        freeResponse('aaq', 'Article analysis', 7, [1, 6]),
        freeResponse('ebq', 'Evidence-based question', 7, [1, 6])
      ]
    },
    cutoffs: { s2: 39, s3: 53, s4: 64, s5: 82 },
    cutoffRange: { s2: [30, 40.8], s3: [45, 59.2], s4: [60, 71.8], s5: [72, 85.4] }
  },
  {
    id: 'macroeconomics',
    name: 'Macroeconomics',
    nicknames: ['macro', 'econ'],
    formats: { '2025-26': ECONOMICS_SECTIONS },
    cutoffs: { s2: 35, s3: 49, s4: 62, s5: 77 },
    cutoffRange: { s2: [25, 37.9], s3: [45, 51.5], s4: [62, 68], s5: [75, 82.5] }
  },
  {
    id: 'microeconomics',
    name: 'Microeconomics',
    nicknames: ['micro', 'econ'],
    formats: { '2025-26': ECONOMICS_SECTIONS },
    cutoffs: { s2: 35, s3: 51, s4: 64, s5: 79 },
    cutoffRange: { s2: [25, 41.7], s3: [45, 53.9], s4: [60.6, 70.1], s5: [76, 84.5] }
  },
  {
    id: 'us-government',
    name: 'US Government',
    nicknames: [
      'gov',
      'govt',
      'gopo',
      'american government',
      'us government and politics',
      'united states government and politics'
    ],
    formats: {
      '2025-26': [
        multipleChoice(55, [1, 2]),
        freeResponse('concept', 'Concept application', 3, [1, 8]),
        freeResponse('quant', 'Quantitative analysis', 4, [1, 8]),
        freeResponse('scotus', 'SCOTUS comparison', 4, [1, 8]),
        freeResponse('argument', 'Argument essay', 6, [1, 8])
      ]
    },
    cutoffs: { s2: 34, s3: 48, s4: 62, s5: 78 },
    cutoffRange: { s2: [25, 35], s3: [45, 52], s4: [57, 68], s5: [70, 82] }
  },
  {
    id: 'comparative-government',
    name: 'Comparative Government',
    nicknames: ['comp gov', 'cogo', 'comparative government and politics'],
    formats: {
      '2025-26': [
        multipleChoice(55, [1, 2]),
        freeResponse('concept', 'Conceptual analysis', 4, [11, 100]),
        freeResponse('quant', 'Quantitative analysis', 5, [1, 8]),
        freeResponse('comparative', 'Comparative analysis', 5, [1, 8]),
        freeResponse('argument', 'Argument essay', 5, [7, 50])
      ]
    },
    cutoffs: { s2: 32, s3: 47, s4: 59, s5: 72 },
    cutoffRange: { s2: [25, 35.8], s3: [43, 50], s4: [55, 62], s5: [68, 78] }
  },
  {
    id: 'human-geography',
    name: 'Human Geography',
    nicknames: ['hug', 'aphg', 'aphug', 'human geo'],
    formats: {
      '2025-26': [
        multipleChoice(60, [1, 2]),
        freeResponse('frq1', 'FRQ 1', 7, [1, 6]),
        freeResponse('frq2', 'FRQ 2', 7, [1, 6]),
        freeResponse('frq3', 'FRQ 3', 7, [1, 6])
      ]
    },
    cutoffs: { s2: 27, s3: 42, s4: 55, s5: 69 },
    cutoffRange: { s2: [17, 35], s3: [39.8, 50], s4: [49.8, 65], s5: [63.7, 80] }
  }
]);
