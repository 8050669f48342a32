import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exam } from '../../data/types';
import type { ExamHistory } from '../../lib/history/history';
import { progressSummaryText } from '../../lib/history/historyWording';
import { formatOfStanding } from '../../lib/history/standing';
import { space } from '../../theme/tokens';
import { GoalChips } from '../plan/GoalChips';
import { Disclosure } from '../ui/Disclosure';
import { Text } from '../ui/Text';
import { ClassDays } from './ClassDays';
import { ProgressChart } from './ProgressChart';
import { StandingPlan } from './StandingPlan';
import { Trends } from './Trends';

type Props = { exam: Exam; history: ExamHistory };

export const Overview = memo(function Overview({ exam, history }: Props): ReactNode {
  const { tests, classDays, latest } = history;
  return (
    <View style={styles.overview}>
      <Text testID='progress-summary' variant='strong'>
        {progressSummaryText(history)}
      </Text>
      <View style={styles.chart}>
        <ProgressChart exam={exam} history={history} />
      </View>
      <GoalChips examId={exam.id} />
      {classDays.length > 0 ? (
        <ClassDays classDays={classDays} examId={exam.id} />
      ) : (
        formatOfStanding(latest) && (
          <>
            <StandingPlan standing={latest} />
            <Disclosure testID='trends' title='Section by section'>
              <Trends tests={tests} standing={latest} />
            </Disclosure>
          </>
        )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { marginTop: space.xs },
  chart: { marginTop: space.xs, marginBottom: space.sm }
});
