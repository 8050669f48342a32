import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { GoalChips } from '../components/plan/GoalChips';
import { ExamSwitch } from '../components/progress/ExamSwitch';
import { ProgressChart } from '../components/progress/ProgressChart';
import { TestList } from '../components/progress/TestList';
import { Redirect } from '../components/shell/Redirect';
import { EmptyState } from '../components/ui/EmptyState';
import { Heading } from '../components/ui/Heading';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { findExam } from '../data/catalog';
import { useShownTests } from '../hooks/useShownTests';
import { examHistories } from '../lib/history';
import { countText, progressSummaryText } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { space } from '../theme/tokens';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactNode {
  const isFocused = useIsFocused();
  const tests = useShownTests();
  const histories = useMemo(() => examHistories(tests), [tests]);
  const openTest = useCallback(
    (id: string) => navigation.navigate('TestDetail', { id }),
    [navigation]
  );

  const examId = route.params?.examId ?? histories[0]?.examId;
  const exam = examId === undefined ? undefined : findExam(examId);
  const history = histories.find((candidate) => candidate.examId === examId);
  if (examId !== undefined && !exam) {
    return isFocused && <Redirect to='Progress' reason="That exam wasn't found." />;
  }

  const header = (
    <View style={styles.overview}>
      {exam && (
        <ExamSwitch
          // Closes its dialog when Back leaves this screen.
          key={`${isFocused}`}
          exam={exam}
          histories={histories}
          onSwitch={(id) => navigation.setParams({ examId: id })}
        />
      )}
      {exam && history ? (
        <>
          <Text testID='progress-summary' variant='strong'>
            {progressSummaryText(history.best, history.latest)}
          </Text>
          <ProgressChart exam={exam} history={history} />
        </>
      ) : (
        <EmptyState
          icon='trend'
          title='Save a practice test to see your chart'
          action={exam ? 'Enter a result' : 'Choose an exam'}
          onAction={() =>
            exam
              ? navigation.navigate('Calculator', { examId: exam.id })
              : navigation.navigate('Exams')
          }
        />
      )}
      {exam && <GoalChips examId={exam.id} isHidden={!isFocused} />}
      {history && <Heading of='block'>{countText(history.tests.length, 'saved test')}</Heading>}
    </View>
  );
  return (
    <Screen title='Progress'>
      <TestList key={examId} tests={history?.tests ?? []} header={header} onOpen={openTest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.lg }
});
