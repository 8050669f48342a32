import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { Day, PracticeTest } from '../../data/types';
import { useTestPlan } from '../../hooks/useTestPlan';
import { briefDayText } from '../../lib/dates';
import { examHistories, type ExamHistory } from '../../lib/history/history';
import { nextStepText } from '../../lib/plan/planWording';
import { partText } from '../../lib/history/historyWording';
import { countText, dotted, scoreText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { FIELD_ICONS } from '../exams/fieldIcons';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';

type RowProps = { today: Day; onOpen: (examId: string) => void };

function UsedExam({ history, today, onOpen }: RowProps & { history: ExamHistory }): ReactNode {
  const { examId, latest, tests } = history;
  const { name, group } = examWithId(examId);
  const plan = useTestPlan(latest);
  return (
    <ListRow
      testID={`used-${examId}`}
      icon={FIELD_ICONS[group]}
      title={name}
      detail={dotted(
        countText(tests.length, 'test'),
        briefDayText(latest.takenOn, today),
        partText(latest)
      )}
      note={plan && { text: nextStepText(plan), testID: `next-step-${examId}` }}
      pill={scoreText(latest)}
      onPress={() => onOpen(examId)}
    />
  );
}

export function UsedExams({
  tests,
  ...row
}: RowProps & { tests: readonly PracticeTest[] }): ReactNode {
  return (
    <View style={styles.exams}>
      <Heading of='block'>Your exams</Heading>
      {examHistories(tests).map((history) => (
        <UsedExam key={history.examId} history={history} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  exams: { gap: space.md, marginTop: space.sm }
});
