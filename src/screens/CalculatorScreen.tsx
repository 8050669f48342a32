import { useEffect, useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Calculator } from '../components/calculator/Calculator';
import { Edit } from '../components/calculator/Edit';
import { Redirect } from '../components/shell/Redirect';
import { findExam } from '../data/catalog';
import type { Exam } from '../data/types';
import { DraftContext } from '../hooks/useDraft';
import { useExits } from '../hooks/useExits';
import type { ScreenProps } from '../navigation/types';
import { openDraft, openEdit, showDraft } from '../store/drafts';
import { changeExamPref } from '../store/preferences';

function OpenCalculator({ exam, edit }: { exam: Exam; edit?: string }): ReactNode {
  const { close, replace } = useExits();
  const navigation = useNavigation();
  const [store] = useState(() => (edit === undefined ? openDraft(exam) : openEdit(exam, edit)));
  useEffect(() => {
    // If this write fails, only the order of the exam list suffers, so nothing is said.
    void changeExamPref(exam.id, { lastOpenedAt: Date.now() });
  }, [exam]);
  useEffect(() => store && showDraft(store), [store]);

  if (!store) return <Redirect to='Home' reason="That test wasn't found, or can't be edited." />;
  return (
    <DraftContext value={store}>
      {edit === undefined ? (
        <Calculator onClose={close} />
      ) : (
        <Edit onLeave={() => navigation.isFocused() && replace('TestDetail', { id: edit })} />
      )}
    </DraftContext>
  );
}

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactNode {
  const { examId, edit } = route.params;
  const exam = findExam(examId);
  if (!exam)
    return <Redirect to='Exams' reason="That exam wasn't found. Pick one from the list." />;
  return <OpenCalculator key={`${examId} ${edit}`} exam={exam} edit={edit} />;
}
