import { memo, type ReactNode } from 'react';
import type { Exam } from '../../data/types';
import { formatOf } from '../../lib/format';
import { structureText } from '../../lib/wording';
import { ListRow } from '../ui/ListRow';
import { FIELD_ICONS } from './fieldIcons';

type Props = { exam: Exam; onPick: (exam: Exam) => void };

export const ExamRow = memo(function ExamRow({ exam, onPick }: Props): ReactNode {
  return (
    <ListRow
      testID={`exam-${exam.id}`}
      icon={FIELD_ICONS[exam.group]}
      title={exam.name}
      detail={structureText(formatOf(exam))}
      onPress={() => onPick(exam)}
    />
  );
});
