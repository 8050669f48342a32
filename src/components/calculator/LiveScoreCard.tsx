import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CutoffTable, Score } from '../../data/types';
import { useDraft, useLive } from '../../hooks/useDraft';
import type { Room } from '../../hooks/useRoom';
import { predictionOf } from '../../lib/forecast';
import { closeCallText, nextScoreText, percentText, scoreText } from '../../lib/wording';
import { LeadCard } from '../score/LeadCard';
import { ScoreHeadline } from '../score/ScoreHeadline';
import { ScoreNumerals } from '../score/ScoreNumerals';
import { ScoreScale } from '../score/ScoreScale';
import { Announced } from '../ui/Announced';
import { SteadyBox } from '../ui/SteadyBox';
import { Text } from '../ui/Text';
import { LiveLine, LiveText } from './LiveLine';

type Props = { table: CutoffTable };

function useScores(): { scoreLow: Score; scoreHigh: Score } {
  return {
    scoreLow: useDraft((draft) => predictionOf(draft).scoreLow),
    scoreHigh: useDraft((draft) => predictionOf(draft).scoreHigh)
  };
}

function LiveNumerals({ isCompact }: { isCompact: boolean }): ReactNode {
  const scores = useScores();
  return (
    <Announced aria-label='Predicted score' words={`Predicted score ${scoreText(scores)}`}>
      <ScoreNumerals testID='predicted-score' {...scores} isCompact={isCompact} />
    </Announced>
  );
}

function LiveScale({ table }: Props): ReactNode {
  const composite = useLive((draft) => predictionOf(draft).composite);
  return <ScoreScale table={table} {...useScores()} composite={composite} />;
}

export function LiveScoreCard({ table, room }: Props & { room: Room }): ReactNode {
  const { isCompact, isMinimal, isNarrow } = room;
  return (
    <LeadCard isCompact={isCompact}>
      <ScoreHeadline score={<LiveNumerals isCompact={isCompact} />}>
        <LiveLine
          testID='composite'
          variant={isNarrow ? 'small' : isCompact ? 'strong' : 'figure'}
          words={({ composite }) => percentText(composite)}
          style={styles.right}
        />
        {!isMinimal && (
          <LiveLine words={(prediction) => closeCallText(table, prediction)} style={styles.right} />
        )}
      </ScoreHeadline>
      {!isMinimal && (
        <>
          <LiveScale table={table} />
          <LiveLine
            testID='next-score'
            words={({ composite }) => nextScoreText(table, composite)}
          />
        </>
      )}
    </LeadCard>
  );
}

/** What a minimal score card has no room for. It scrolls with the rows. */
export function LiveOutlookCard({ table }: Props): ReactNode {
  const closeCall = closeCallText(table, {
    composite: table.cutoffs.s4 / 10,
    scoreLow: 3,
    scoreHigh: 4
  });
  const longest = `${nextScoreText(table, 0.2)}\n${closeCall}`;
  return (
    <LeadCard isCompact>
      <LiveScale table={table} />
      <SteadyBox tallest={<Text variant='small'>{longest}</Text>}>
        <LiveText testID='next-score' words={({ composite }) => nextScoreText(table, composite)} />
        <LiveText words={(prediction) => closeCallText(table, prediction)} />
      </SteadyBox>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' }
});
