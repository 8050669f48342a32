import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SavedScoreCard } from '../components/score/SavedScoreCard';
import { Redirect } from '../components/shell/Redirect';
import { Button } from '../components/ui/Button';
import { DeleteButton } from '../components/ui/DeleteButton';
import { FactList } from '../components/ui/FactList';
import { ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TitleBar } from '../components/ui/TitleBar';
import { examWithId } from '../data/catalog';
import type { PracticeTest } from '../data/types';
import { useExits } from '../hooks/useExits';
import { fitsFormat, savedInputs } from '../lib/records';
import { formatYearText } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { deleteTest, useSavedTests } from '../store/savedTests';
import { reportDeletion } from '../store/toast';

export function TestDetailScreen({ navigation, route }: ScreenProps<'TestDetail'>): ReactNode {
  const { close, replace } = useExits();
  // Held while it is being deleted, so that it does not count as a bad link.
  const [deleting, setDeleting] = useState<PracticeTest>();
  const test =
    useSavedTests(({ tests }) => tests.find(({ id }) => id === route.params.id)) ?? deleting;
  if (!test)
    return <Redirect to='Home' reason="That test wasn't found. It may have been deleted." />;

  const exam = examWithId(test.examId);
  const remove = async (): Promise<void> => {
    setDeleting(test);
    const outcome = await deleteTest(test.id);
    reportDeletion(outcome, 'Test deleted');
    if (outcome !== 'done') setDeleting(undefined);
    else if (navigation.isFocused()) replace('Progress', { examId: exam.id });
  };

  return (
    <SafeAreaView role='main' style={styles.screen}>
      <TitleBar title={exam.name} onClose={close} />
      <ScreenBody>
        <SavedScoreCard testID='test-detail' test={test} caption={test.label || 'Practice test'} />
        <FactList facts={savedInputs(test, exam)} />
        {fitsFormat(test, exam) ? (
          <Button
            testID='edit'
            title='Edit'
            onPress={() => navigation.navigate('Calculator', { examId: exam.id, edit: test.id })}
          />
        ) : (
          <>
            <Text variant='strong'>Made with an older format</Text>
            <Text variant='small' tone='inkMuted'>
              The exam had other sections in {formatYearText(test.formatYear)}, so this test can
              only be viewed or deleted.
            </Text>
          </>
        )}
        <DeleteButton
          testID='delete'
          title='Delete'
          question='Delete this test?'
          consequence="This can't be undone."
          onDelete={() => void remove()}
        />
      </ScreenBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
