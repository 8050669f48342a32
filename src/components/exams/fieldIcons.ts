import type { ExamGroup } from '../../data/types';
import type { IconName } from '../../theme/icons';

export const FIELD_ICONS: Record<ExamGroup, IconName> = {
  'Math & CS': 'sigma',
  Sciences: 'flask',
  'Social Sciences': 'globe',
  History: 'landmark',
  English: 'book'
};
