import { memo, type ReactNode } from 'react';
import type { ExamFormat } from '../../data/types';
import { structureText } from '../../lib/wording';
import { ListRow } from '../ui/ListRow';
import { FIELD_ICONS } from './fieldIcons';

type Props = { exam: ExamFormat; onPick: (exam: ExamFormat) => void };

export const ExamRow = memo(function ExamRow({ exam, onPick }: Props): ReactNode {
  return (
    <ListRow
      testID={`exam-${exam.id}`}
      icon={FIELD_ICONS[exam.group]}
      title={exam.name}
      detail={structureText(exam)}
      onPress={() => onPick(exam)}
    />
  );
});
