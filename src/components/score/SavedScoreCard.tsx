import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { examWithId } from '../../data/catalog';
import { useRoom } from '../../hooks/useRoom';
import { dayText } from '../../lib/dates';
import { BY_WORKSHEET, isByWorksheet } from '../../lib/history/historyWording';
import { formatOfStanding, type Standing } from '../../lib/history/standing';
import { formatOf } from '../../lib/setup/format';
import { dotted, percentText, REST_ASSUMED, scoreText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { LeadCard } from './LeadCard';
import { ScoreHeadline } from './ScoreHeadline';
import { ScoreNumerals } from './ScoreNumerals';
import { markerShift, ScaleMarker, ScoreScale } from './ScoreScale';

type Props = {
  standing: Standing;
  caption: string;
  footnote?: string;
  testID: string;
  onPress?: () => void;
};

/** One test shows what was stored, so that a later change of cutoffs does not rewrite history. */
export function SavedScoreCard({ standing, caption, footnote, testID, onPress }: Props): ReactNode {
  const { isNarrow } = useRoom();
  const { test, composite, scoreLow, scoreHigh } = standing;
  const scores = { scoreLow, scoreHigh };
  const { table, skipped } = formatOfStanding(standing) ?? formatOf(examWithId(test.examId));
  const notes = dotted(
    isByWorksheet(standing) && `${scoreText(standing)} ${BY_WORKSHEET}`,
    footnote
  );
  const aside = !isNarrow && styles.right;
  return (
    <LeadCard isCompact={isNarrow} testID={testID} onPress={onPress}>
      <Text variant='smallStrong' tone='onAccent' style={styles.spaced}>
        {caption}
      </Text>
      <ScoreHeadline
        caption={skipped.length > 0 ? REST_ASSUMED : undefined}
        score={<ScoreNumerals {...scores} isCompact={isNarrow} />}
        isNarrow={isNarrow}
        isStacked={isNarrow}
      >
        <Text variant={isNarrow ? 'small' : 'figure'} tone='onAccent' style={aside}>
          {percentText(composite)}
        </Text>
        <Text variant='small' tone='onAccent' style={aside}>
          {dayText(test.takenOn)}
        </Text>
      </ScoreHeadline>
      <ScoreScale
        table={table}
        {...scores}
        marker={<ScaleMarker shift={markerShift(composite)} />}
      />
      {notes ? (
        <Text variant='small' tone='onAccent'>
          {notes}
        </Text>
      ) : null}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: space.xs },
  right: { textAlign: 'right' }
});
