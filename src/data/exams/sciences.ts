import { examsIn, freeResponse, multipleChoice, withQuestions } from '../builders';

const PHYSICS_SECTIONS = [
  multipleChoice(40, [1, 2]),
  freeResponse('frq1', 'FRQ 1: Math routines', 10, [1, 8]),
  freeResponse('frq2', 'FRQ 2: Translation', 12, [3, 20]),
  freeResponse('frq3', 'FRQ 3: Experiment', 10, [1, 8]),
  freeResponse('frq4', 'FRQ 4: Qual/quant', 8, [1, 10])
];

const PHYSICS_FORMATS = {
  '2025-26': PHYSICS_SECTIONS,
  '2026-27': withQuestions(42, PHYSICS_SECTIONS)
};

export const SCIENCES = examsIn('Sciences', [
  {
    id: 'biology',
    name: 'Biology',
    nicknames: ['bio'],
    formats: {
      '2025-26': [
        multipleChoice(60, [1, 2]),
        freeResponse('frq1', 'FRQ 1: Long', 9, [9, 68]),
        freeResponse('frq2', 'FRQ 2: Long, graphing', 9, [9, 68]),
        freeResponse('frq3', 'FRQ 3', 4, [1, 17]),
        freeResponse('frq4', 'FRQ 4', 4, [1, 17]),
        freeResponse('frq5', 'FRQ 5', 4, [1, 17]),
        freeResponse('frq6', 'FRQ 6', 4, [1, 17])
      ]
    },
    cutoffs: { s2: 25, s3: 45, s4: 63, s5: 78 },
    cutoffRange: { s2: [22, 34], s3: [39, 50], s4: [54, 67], s5: [68, 83] }
  },
  {
    id: 'chemistry',
    name: 'Chemistry',
    nicknames: ['chem'],
    formats: {
      '2025-26': [
        multipleChoice(60, [1, 2]),
        freeResponse('frq1', 'FRQ 1: Long', 10, [5, 46]),
        freeResponse('frq2', 'FRQ 2: Long', 10, [5, 46]),
        freeResponse('frq3', 'FRQ 3: Long', 10, [5, 46]),
        freeResponse('frq4', 'FRQ 4', 4, [1, 23]),
        freeResponse('frq5', 'FRQ 5', 4, [1, 23]),
        freeResponse('frq6', 'FRQ 6', 4, [1, 23]),
        freeResponse('frq7', 'FRQ 7', 4, [1, 23])
      ]
    },
    cutoffs: { s2: 23, s3: 38, s4: 53, s5: 72 },
    cutoffRange: { s2: [11, 27], s3: [29, 42], s4: [48, 58], s5: [67, 78] }
  },
  {
    id: 'physics-1',
    name: 'Physics 1',
    nicknames: ['phys 1', 'physics 1: algebra-based'],
    formats: PHYSICS_FORMATS,
    cutoffs: { s2: 30, s3: 41, s4: 56, s5: 72 },
    cutoffRange: { s2: [23, 34], s3: [35, 45], s4: [53, 61], s5: [69, 80] }
  },
  {
    id: 'physics-2',
    name: 'Physics 2',
    nicknames: ['phys 2', 'physics 2: algebra-based'],
    formats: PHYSICS_FORMATS,
    cutoffs: { s2: 30, s3: 49, s4: 61, s5: 76 },
    cutoffRange: { s2: [22, 36], s3: [41, 55], s4: [60, 68], s5: [72, 86] }
  },
  {
    id: 'physics-c-mechanics',
    name: 'Physics C: Mechanics',
    nicknames: ['mech', 'c mech'],
    formats: PHYSICS_FORMATS,
    cutoffs: { s2: 28, s3: 41, s4: 58, s5: 74 },
    cutoffRange: { s2: [22, 33], s3: [36, 46], s4: [47, 63], s5: [60, 79] }
  },
  {
    id: 'physics-c-em',
    name: 'Physics C: Electricity and Magnetism',
    nicknames: ['e&m', 'em', 'emag', 'enm'],
    formats: PHYSICS_FORMATS,
    cutoffs: { s2: 29, s3: 46, s4: 64, s5: 78 },
    cutoffRange: { s2: [21, 33], s3: [38, 48], s4: [57, 67], s5: [70, 80] }
  },
  {
    id: 'environmental-science',
    name: 'Environmental Science',
    nicknames: ['apes', 'enviro', 'env sci'],
    formats: {
      '2025-26': [
        multipleChoice(80, [3, 5]),
        freeResponse('frq1', 'FRQ 1: Investigation', 10, [2, 15]),
        freeResponse('frq2', 'FRQ 2', 10, [2, 15]),
        freeResponse('frq3', 'FRQ 3: Calculations', 10, [2, 15])
      ]
    },
    cutoffs: { s2: 37, s3: 46, s4: 59, s5: 74 },
    cutoffRange: { s2: [30, 42], s3: [41, 52.3], s4: [56, 66], s5: [71, 83] }
  }
]);
