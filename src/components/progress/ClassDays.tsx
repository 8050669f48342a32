import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import type { ClassDay } from '../../lib/history/classDays';
import { classDayText } from '../../lib/history/historyWording';
import { countText } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { space } from '../../theme/tokens';
import { Disclosure } from '../ui/Disclosure';
import { Text } from '../ui/Text';

const UNFOLDED = 5;

type Props = { classDays: readonly ClassDay[]; examId: string };

function Lines({ classDays, examId }: Props): ReactNode {
  const goal = useGoal(examId);
  const today = useToday();
  return classDays.map((classDay) => (
    <Text key={classDay.day} testID='class-day' style={styles.line}>
      {classDayText(classDay, goal, today)}
    </Text>
  ));
}

export function ClassDays({ classDays, examId }: Props): ReactNode {
  const earlier = classDays.slice(UNFOLDED);
  return (
    <View style={styles.days}>
      <Lines classDays={classDays.slice(0, UNFOLDED)} examId={examId} />
      {earlier.length > 0 && (
        <Disclosure title={countText(earlier.length, 'earlier class day')}>
          <Lines classDays={earlier} examId={examId} />
        </Disclosure>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { marginTop: space.sm },
  line: { paddingVertical: space.xs }
});
