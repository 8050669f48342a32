import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SavedPlan } from '../components/plan/SavedPlan';
import { SkipOffer } from '../components/progress/SkipOffer';
import { SavedScoreCard } from '../components/score/SavedScoreCard';
import { Footer } from '../components/shell/Footer';
import { Redirect } from '../components/shell/Redirect';
import { StorageNotices } from '../components/shell/StorageNotices';
import { Button } from '../components/ui/Button';
import { DeleteButton } from '../components/ui/DeleteButton';
import { FactList } from '../components/ui/FactList';
import { Heading } from '../components/ui/Heading';
import { ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TitleBar } from '../components/ui/TitleBar';
import { examWithId } from '../data/catalog';
import type { PracticeTest } from '../data/types';
import { useExits } from '../hooks/useExits';
import { dayText } from '../lib/dates';
import { shownLabel } from '../lib/labels';
import { yearText } from '../lib/setup/setupWording';
import { bareInputs, formatOfTest } from '../lib/history/records';
import { resultText, savedSetupText } from '../lib/history/historyWording';
import { byItself } from '../lib/history/standing';
import { dotted } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { deleteTest, useSavedTests } from '../store/savedTests';
import { reportDeletion } from '../store/toast';
import { fillsLine, space } from '../theme/tokens';

function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { close } = useExits();
  return (
    <View role='main' style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <TitleBar onClose={close}>
        <Heading of='bar'>{title}</Heading>
      </TitleBar>
      {children}
    </View>
  );
}

export function TestDetailScreen({ navigation, route }: ScreenProps<'TestDetail'>): ReactNode {
  const { replace } = useExits();
  const hasReadFailed = useSavedTests((state) => state.hasReadFailed);
  // Held while it is being deleted, so that it does not count as a bad link.
  const [deleting, setDeleting] = useState<PracticeTest>();
  const test =
    useSavedTests(({ tests }) => tests.find(({ id }) => id === route.params.id)) ?? deleting;
  if (!test && hasReadFailed)
    return (
      <Page title='Practice test'>
        <ScreenBody>
          <StorageNotices />
        </ScreenBody>
      </Page>
    );
  if (!test)
    return <Redirect to='Home' reason="That test wasn't found. It may have been deleted." />;

  const exam = examWithId(test.examId);
  const format = formatOfTest(test);
  const remove = async (): Promise<void> => {
    setDeleting(test);
    const outcome = await deleteTest(test.id);
    reportDeletion(outcome, 'Test deleted');
    if (outcome !== 'done') setDeleting(undefined);
    else if (navigation.isFocused()) replace('Progress', { examId: exam.id });
  };

  return (
    <Page title={exam.name}>
      <ScreenBody>
        <SavedScoreCard
          testID='test-detail'
          standing={byItself(test)}
          caption={shownLabel(test.label) || 'Practice test'}
          footnote={savedSetupText(test)}
        />
        <SkipOffer test={test} />
        {format ? (
          <SavedPlan test={test} format={format} />
        ) : (
          <>
            <FactList facts={bareInputs(test)} />
            <Text variant='strong'>Made with an older format</Text>
            <Text variant='small' tone='inkMuted'>
              {`The exam had other sections in ${yearText(test.formatYear)}, so this test can only be viewed or deleted.`}
            </Text>
          </>
        )}
      </ScreenBody>
      <Footer>
        <View style={styles.actions}>
          <View style={fillsLine}>
            <DeleteButton
              testID='delete'
              title='Delete'
              question='Delete this test?'
              consequence={`${dotted(exam.name, shownLabel(test.label), dayText(test.takenOn), resultText(test))}\nThis can't be undone.`}
              onDelete={() => void remove()}
            />
          </View>
          {format && (
            <Button
              testID='edit'
              title='Edit'
              style={styles.edit}
              onPress={() => navigation.navigate('Calculator', { examId: exam.id, edit: test.id })}
            />
          )}
        </View>
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  edit: { flexGrow: 4 }
});
