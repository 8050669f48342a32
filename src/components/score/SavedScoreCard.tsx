import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { PracticeTest } from '../../data/types';
import { useRoom } from '../../hooks/useRoom';
import { dayText } from '../../lib/dates';
import { formatOf } from '../../lib/setup/format';
import { formatOfTest, hasSkipped } from '../../lib/history/records';
import { savedSetupText } from '../../lib/history/historyWording';
import { percentText, REST_ASSUMED } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { LeadCard } from './LeadCard';
import { ScoreHeadline } from './ScoreHeadline';
import { ScoreNumerals } from './ScoreNumerals';
import { markerShift, ScaleMarker, ScoreScale } from './ScoreScale';

type Props = { test: PracticeTest; caption: string; testID: string; onPress?: () => void };

/** Shows what was stored, so that a later change of cutoffs does not rewrite history. */
export function SavedScoreCard({ test, caption, testID, onPress }: Props): ReactNode {
  const { isNarrow } = useRoom();
  const scores = { scoreLow: test.scoreLow, scoreHigh: test.scoreHigh };
  const { table } = formatOfTest(test) ?? formatOf(examWithId(test.examId));
  const notes = [savedSetupText(test), hasSkipped(test) && REST_ASSUMED].filter(Boolean).join('\n');
  const aside = !isNarrow && styles.right;
  return (
    <LeadCard isCompact={isNarrow} testID={testID} onPress={onPress}>
      <Text variant='smallStrong' tone='onAccent' style={styles.spaced}>
        {caption}
      </Text>
      {notes ? (
        <Text variant='small' tone='onAccent' style={styles.spaced}>
          {notes}
        </Text>
      ) : null}
      <ScoreHeadline
        score={<ScoreNumerals {...scores} isCompact={isNarrow} />}
        isNarrow={isNarrow}
        isStacked={isNarrow}
      >
        <Text variant={isNarrow ? 'small' : 'figure'} tone='onAccent' style={aside}>
          {percentText(test.composite)}
        </Text>
        <Text variant='small' tone='onAccent' style={aside}>
          {dayText(test.takenOn)}
        </Text>
      </ScoreHeadline>
      <ScoreScale
        table={table}
        {...scores}
        marker={<ScaleMarker shift={markerShift(test.composite)} />}
      />
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: space.xs },
  right: { textAlign: 'right' }
});
