import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { PracticeTest } from '../../data/types';
import { useRoom } from '../../hooks/useRoom';
import { dayText } from '../../lib/dates';
import { formatOf } from '../../lib/format';
import { percentText } from '../../lib/wording';
import { unchanging } from '../ui/live/following';
import { Text } from '../ui/Text';
import { LeadCard } from './LeadCard';
import { ScoreHeadline } from './ScoreHeadline';
import { ScoreNumerals } from './ScoreNumerals';
import { ScoreScale } from './ScoreScale';

type Props = { test: PracticeTest; caption: string; testID: string; onPress?: () => void };

/** Shows what was stored, so that a later change of cutoffs does not rewrite history. */
export function SavedScoreCard({ test, caption, testID, onPress }: Props): ReactNode {
  const { isNarrow } = useRoom();
  const scores = { scoreLow: test.scoreLow, scoreHigh: test.scoreHigh };
  const numerals = <ScoreNumerals {...scores} isCompact={isNarrow} />;
  const figures = (
    <>
      <Text variant='figure' tone='onAccent' style={!isNarrow && styles.right}>
        {percentText(test.composite)}
      </Text>
      <Text variant='small' tone='onAccent' style={!isNarrow && styles.right}>
        {dayText(test.takenOn)}
      </Text>
    </>
  );
  return (
    <LeadCard testID={testID} onPress={onPress}>
      <Text variant='small' tone='onAccent'>
        {caption}
      </Text>
      {isNarrow ? (
        <>
          {numerals}
          {figures}
        </>
      ) : (
        <ScoreHeadline score={numerals}>{figures}</ScoreHeadline>
      )}
      <ScoreScale
        table={formatOf(examWithId(test.examId)).table}
        {...scores}
        composite={unchanging(test.composite)}
      />
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' }
});
