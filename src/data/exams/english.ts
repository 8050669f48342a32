import { examsIn, freeResponse, multipleChoice } from '../builders';

export const ENGLISH = examsIn('English', [
  {
    id: 'english-language',
    name: 'English Language',
    nicknames: ['lang', 'aplac', 'language and composition', 'english language and composition'],
    formats: {
      '2025-26': [
        multipleChoice(45, [9, 20]),
        freeResponse('synthesis', 'Synthesis essay', 6, [11, 60]),
        freeResponse('rhetorical', 'Rhetorical analysis', 6, [11, 60]),
        freeResponse('argument', 'Argument essay', 6, [11, 60])
      ]
    },
    cutoffs: { s2: 40, s3: 51, s4: 66, s5: 81 },
    cutoffRange: { s2: [27, 42], s3: [45, 59], s4: [58, 69], s5: [71, 83.8] }
  },
  {
    id: 'english-literature',
    name: 'English Literature',
    nicknames: ['lit', 'literature and composition', 'english literature and composition'],
    formats: {
      '2025-26': [
        multipleChoice(55, [9, 20]),
        freeResponse('poetry', 'Poetry analysis', 6, [11, 60]),
        freeResponse('prose', 'Prose analysis', 6, [11, 60]),
        freeResponse('argument', 'Literary argument', 6, [11, 60])
      ]
    },
    cutoffs: { s2: 33, s3: 47, s4: 61, s5: 75 },
    cutoffRange: { s2: [28, 36.4], s3: [43, 48], s4: [56, 65], s5: [68, 80] }
  }
]);
