import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { GoalChips } from '../components/plan/GoalChips';
import { ExamProgress } from '../components/progress/ExamProgress';
import { ExamSwitch } from '../components/progress/ExamSwitch';
import { Redirect } from '../components/shell/Redirect';
import { StorageNotices } from '../components/shell/StorageNotices';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { findExam } from '../data/catalog';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { examHistories } from '../lib/history/history';
import type { ScreenProps } from '../navigation/types';
import { useSavedTests } from '../store/savedTests';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactNode {
  const isFirstFrame = useIsFirstFrame();
  const tests = useSavedTests((state) => state.tests);
  const hasReadFailed = useSavedTests((state) => state.hasReadFailed);
  const histories = useMemo(() => examHistories(tests), [tests]);
  const openTest = useCallback(
    (id: string) => navigation.navigate('TestDetail', { id }),
    [navigation]
  );

  const namedId = route.params?.examId;
  const examId = namedId ?? histories[0]?.examId;
  // Opened on the most recently tested exam, it stays on that one whatever is edited.
  useEffect(() => {
    if (examId !== namedId && !isFirstFrame) navigation.setParams({ examId });
  }, [examId, namedId, isFirstFrame, navigation]);

  const exam = examId === undefined ? undefined : findExam(examId);
  const history = histories.find((candidate) => candidate.examId === examId);
  if (examId !== undefined && !exam) {
    return <Redirect to='Progress' reason="That exam wasn't found." />;
  }

  const top = (
    <>
      <StorageNotices />
      {exam && (
        <ExamSwitch
          exam={exam}
          histories={histories}
          onSwitch={(id) => navigation.setParams({ examId: id })}
        />
      )}
    </>
  );
  return (
    <Screen title='Progress'>
      {exam && history ? (
        <ExamProgress key={exam.id} exam={exam} tests={history.tests} top={top} onOpen={openTest} />
      ) : (
        <ScreenBody>
          {top}
          {!hasReadFailed && (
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
          {exam && <GoalChips examId={exam.id} />}
        </ScreenBody>
      )}
    </Screen>
  );
}
