import { examsIn, freeResponse, multipleChoice } from '../builders';

const HISTORY_SECTIONS = [
  multipleChoice(55, [2, 5]),
  freeResponse('saq1', 'Short answer 1', 3, [1, 15]),
  freeResponse('saq2', 'Short answer 2', 3, [1, 15]),
  freeResponse('saq3', 'Short answer 3', 3, [1, 15]),
  freeResponse('dbq', 'DBQ', 7, [1, 4]),
  freeResponse('leq', 'Long essay', 6, [3, 20])
];

export const HISTORY = examsIn('History', [
  {
    id: 'us-history',
    name: 'US History',
    nicknames: ['apush', 'ushap', 'american history', 'united states history'],
    formats: { '2025-26': HISTORY_SECTIONS },
    cutoffs: { s2: 32, s3: 46, s4: 58, s5: 78 },
    cutoffRange: { s2: [27, 33], s3: [44, 48], s4: [58, 65], s5: [72, 80] }
  },
  {
    id: 'european-history',
    name: 'European History',
    nicknames: ['euro', 'apeh', 'ehap'],
    formats: { '2025-26': HISTORY_SECTIONS },
    cutoffs: { s2: 32, s3: 46, s4: 59, s5: 77 },
    cutoffRange: { s2: [28, 33], s3: [45, 48], s4: [58, 65], s5: [70, 80] }
  },
  {
    id: 'world-history',
    name: 'World History',
    nicknames: ['whap', 'apwh', 'world history modern'],
    formats: { '2025-26': HISTORY_SECTIONS },
    cutoffs: { s2: 29, s3: 49, s4: 57, s5: 78 },
    cutoffRange: { s2: [27, 33], s3: [42, 49], s4: [57, 64], s5: [70, 80] }
  }
]);
