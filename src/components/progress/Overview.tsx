import { memo, type ReactNode } from 'react';
import type { Exam } from '../../data/types';
import type { ExamHistory } from '../../lib/history/history';
import { progressSummaryText } from '../../lib/history/historyWording';
import { GoalChips } from '../plan/GoalChips';
import { Text } from '../ui/Text';
import { ProgressChart } from './ProgressChart';

type Props = { exam: Exam; history: ExamHistory };

export const Overview = memo(function Overview({ exam, history }: Props): ReactNode {
  return (
    <>
      <Text testID='progress-summary' variant='strong'>
        {progressSummaryText(history)}
      </Text>
      <ProgressChart exam={exam} history={history} />
      <GoalChips examId={exam.id} />
    </>
  );
});
