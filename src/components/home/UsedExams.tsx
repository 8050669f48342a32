import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { Day } from '../../data/types';
import { useStandingPlan } from '../../hooks/useStandingPlan';
import { briefDayText } from '../../lib/dates';
import type { ExamSummary } from '../../lib/history/history';
import {
  classDayText,
  onTrackText,
  triedText,
  tryNextText
} from '../../lib/history/historyWording';
import { nextStepText } from '../../lib/plan/planWording';
import { countText, dotted, scoreText } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { space } from '../../theme/tokens';
import { FIELD_ICONS } from '../exams/fieldIcons';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';

type RowProps = { today: Day; onOpen: (examId: string) => void };

/** The newest class day, the section to try, or the first line of the plan. */
function useNextStep(
  { latest, classDays: [classDay] }: ExamSummary,
  today: Day
): string | undefined {
  const goal = useGoal(latest.test.examId);
  const plan = useStandingPlan(latest);
  if (!classDay) return tryNextText(latest) || (plan && nextStepText(plan));
  // The row already gives the date of its latest test.
  return classDay.day === latest.test.takenOn
    ? onTrackText(classDay, goal)
    : classDayText(classDay, goal, today);
}

function UsedExam({ summary, today, onOpen }: RowProps & { summary: ExamSummary }): ReactNode {
  const { latest, tests } = summary;
  const { examId, takenOn } = latest.test;
  const { name, group } = examWithId(examId);
  const text = useNextStep(summary, today);
  return (
    <ListRow
      testID={`used-${examId}`}
      icon={FIELD_ICONS[group]}
      title={name}
      detail={dotted(
        countText(tests.length, 'test'),
        triedText(latest),
        briefDayText(takenOn, today)
      )}
      note={text ? { text, testID: `next-step-${examId}` } : undefined}
      pill={scoreText(latest)}
      onPress={() => onOpen(examId)}
    />
  );
}

export function UsedExams({
  summaries,
  ...row
}: RowProps & { summaries: readonly ExamSummary[] }): ReactNode {
  return (
    <View style={styles.exams}>
      <Heading of='block'>Your exams</Heading>
      {summaries.map((summary) => (
        <UsedExam key={summary.latest.test.examId} summary={summary} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  exams: { gap: space.md, marginTop: space.sm }
});
