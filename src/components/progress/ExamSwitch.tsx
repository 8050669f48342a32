import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { Exam, PracticeTest } from '../../data/types';
import { countText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { FIELD_ICONS } from '../exams/fieldIcons';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';

type Props = {
  exam: Exam;
  testsByExam: ReadonlyMap<string, readonly PracticeTest[]>;
  onSwitch: (examId: string) => void;
};

/** Names the exam on show, and opens a list of the tested ones if there are others. */
export function ExamSwitch({ exam, testsByExam, onSwitch }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const hasOthers = [...testsByExam.keys()].some((examId) => examId !== exam.id);
  return (
    <>
      <ListRow
        testID='switch-exam'
        icon={FIELD_ICONS[exam.group]}
        title={exam.name}
        detail={hasOthers ? 'Switch exam' : undefined}
        onPress={hasOthers ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog name='Switch exam' onDismiss={close}>
          <View style={styles.list}>
            <Heading of='screen' style={styles.title}>
              Switch exam
            </Heading>
            {[...testsByExam].map(([examId, tests]) => (
              <ListRow
                key={examId}
                testID={`switch-${examId}`}
                title={examWithId(examId).name}
                detail={countText(tests.length, 'test')}
                onPress={() => {
                  close();
                  onSwitch(examId);
                }}
              />
            ))}
            <Button title='Cancel' look='plain' onPress={close} />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
  list: { gap: space.sm, paddingVertical: space.lg, paddingHorizontal: space.sm }
});
