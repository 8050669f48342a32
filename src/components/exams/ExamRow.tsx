import { memo, type ReactNode } from 'react';
import type { Exam } from '../../data/types';
import { formatOf } from '../../lib/setup/format';
import { structureText } from '../../lib/wording';
import { ListRow } from '../ui/ListRow';
import { FIELD_ICONS } from './fieldIcons';

type Props = { exam: Exam; isRecent?: boolean; onPick: (exam: Exam) => void };

export const ExamRow = memo(function ExamRow({ exam, isRecent, onPick }: Props): ReactNode {
  return (
    <ListRow
      testID={`${isRecent ? 'recent' : 'exam'}-${exam.id}`}
      icon={FIELD_ICONS[exam.group]}
      title={exam.name}
      detail={structureText(formatOf(exam))}
      onPress={() => onPick(exam)}
    />
  );
});
