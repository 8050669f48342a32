import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdOnShow } from '../../hooks/useIdOnShow';
import { GOALS } from '../../lib/plan/plan';
import { changeExamPref, useGoal } from '../../store/preferences';
import { reportWrite } from '../../store/toast';
import { space } from '../../theme/tokens';
import { Choices } from '../ui/Choices';
import { Text } from '../ui/Text';

type Props = {
  examId: string;
  /** Without the word "Goal". */
  isBare?: boolean;
  onChoose?: () => void;
};

export function GoalChips({ examId, isBare, onChoose }: Props): ReactNode {
  const idOnShow = useIdOnShow();
  const choices = GOALS.map((goal) => ({
    value: goal,
    title: `${goal}`,
    name: `Goal ${goal}`,
    testID: idOnShow(`goal-${goal}`)
  }));
  return (
    <View style={styles.goal}>
      {!isBare && (
        <Text aria-hidden variant='small' tone='inkMuted'>
          Goal
        </Text>
      )}
      <Choices
        name='Goal score'
        isSnug
        choices={choices}
        chosen={useGoal(examId)}
        onChoose={(goal) => {
          onChoose?.();
          void changeExamPref(examId, { goal }).then(reportWrite);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm }
});
