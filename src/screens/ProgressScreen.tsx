import { useCallback, useMemo, type ReactNode } from 'react';
import { GoalChips } from '../components/plan/GoalChips';
import { ExamProgress } from '../components/progress/ExamProgress';
import { ExamSwitch } from '../components/progress/ExamSwitch';
import { Redirect } from '../components/shell/Redirect';
import { StorageNotices } from '../components/shell/StorageNotices';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { findExam } from '../data/catalog';
import { useShownExamId } from '../hooks/useShownExamId';
import { grouped } from '../lib/history/grouped';
import type { ScreenProps } from '../navigation/types';
import { useSavedTests } from '../store/savedTests';

const ADD_RESULT = 'Add a result';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactNode {
  const tests = useSavedTests((state) => state.tests);
  const hasReadFailed = useSavedTests((state) => state.hasReadFailed);
  const testsByExam = useMemo(() => grouped(tests, 'examId'), [tests]);
  const openTest = useCallback(
    (id: string) => navigation.navigate('TestDetail', { id }),
    [navigation]
  );

  const examId = useShownExamId(tests, route.params?.examId);
  const exam = examId === undefined ? undefined : findExam(examId);
  if (examId !== undefined && !exam) {
    return <Redirect to='Progress' reason="That exam wasn't found." />;
  }

  const examTests = exam && testsByExam.get(exam.id);
  const addResult = (): void =>
    exam ? navigation.navigate('Calculator', { examId: exam.id }) : navigation.navigate('Exams');
  const top = (
    <>
      <StorageNotices />
      {exam && (
        <ExamSwitch
          exam={exam}
          testsByExam={testsByExam}
          onSwitch={(id) => navigation.setParams({ examId: id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title='Progress'
      action={
        examTests && (
          <Button testID='add-result' look='plain' title={ADD_RESULT} onPress={addResult} />
        )
      }
    >
      {exam && examTests ? (
        <ExamProgress key={exam.id} exam={exam} tests={examTests} top={top} onOpen={openTest} />
      ) : (
        <ScreenBody>
          {top}
          {!hasReadFailed && (
            <EmptyState
              icon='trend'
              title='Save a practice test to see your chart'
              action={exam ? ADD_RESULT : 'Choose an exam'}
              onAction={addResult}
            />
          )}
          {exam && <GoalChips examId={exam.id} />}
        </ScreenBody>
      )}
    </Screen>
  );
}
