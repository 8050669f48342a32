import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LatestCard } from '../components/home/LatestCard';
import { SafariNotice } from '../components/home/SafariNotice';
import { StreakRow } from '../components/home/StreakRow';
import { UsedExams } from '../components/home/UsedExams';
import { Footer } from '../components/shell/Footer';
import { StorageNotices } from '../components/shell/StorageNotices';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useToday } from '../hooks/useToday';
import { examSummaries } from '../lib/history/history';
import { DISCLAIMER, TRADEMARK_NOTICE } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { useSavedTests } from '../store/savedTests';
import { space } from '../theme/tokens';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const tests = useSavedTests((state) => state.tests);
  const hasReadFailed = useSavedTests((state) => state.hasReadFailed);
  const today = useToday();
  const summaries = useMemo(() => examSummaries(tests), [tests]);
  const latest = summaries[0]?.latest;
  const openProgress = (examId: string): void => navigation.navigate('Progress', { examId });
  const pickExam = (): void => navigation.navigate('Exams');
  return (
    <Screen title='Your scores'>
      <ScreenBody>
        <StorageNotices />
        <SafariNotice />
        {latest ? (
          <>
            <LatestCard
              standing={latest}
              onOpenTest={(id) => navigation.navigate('TestDetail', { id })}
              onOpenProgress={openProgress}
            />
            <StreakRow tests={tests} today={today} />
            <UsedExams summaries={summaries} today={today} onOpen={openProgress} />
          </>
        ) : (
          !hasReadFailed && (
            <EmptyState
              icon='trend'
              title='No practice tests yet'
              detail='Slide in a practice result for any of 23 AP® exams. See your likely score, and what would raise it.'
              action='Pick an exam'
              onAction={pickExam}
            />
          )
        )}
        <Text variant='caption' tone='inkMuted' style={styles.smallPrint}>
          {DISCLAIMER}
        </Text>
        <Text variant='caption' tone='inkMuted' style={styles.smallPrint}>
          {TRADEMARK_NOTICE}
        </Text>
      </ScreenBody>
      {(latest || hasReadFailed) && (
        <Footer isAboveTabs>
          <Button title='New practice test' onPress={pickExam} />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  smallPrint: { textAlign: 'center', paddingHorizontal: space.sm }
});
