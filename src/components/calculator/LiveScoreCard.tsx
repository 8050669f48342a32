import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ExamFormat, Score } from '../../data/types';
import { usePrediction } from '../../hooks/useForecast';
import type { Room } from '../../hooks/useRoom';
import { closeCallText, nextScoreText, percentText, scoreText } from '../../lib/wording';
import { LeadCard } from '../score/LeadCard';
import { ScoreHeadline } from '../score/ScoreHeadline';
import { ScoreNumerals } from '../score/ScoreNumerals';
import { ScaleMarker, ScoreScale } from '../score/ScoreScale';
import { Announced } from '../ui/Announced';
import { SteadyBox } from '../ui/SteadyBox';
import { Text } from '../ui/Text';
import { LiveLine } from './LiveLine';

type Props = { exam: ExamFormat };

function useScores(): { scoreLow: Score; scoreHigh: Score } {
  return {
    scoreLow: usePrediction(({ scoreLow }) => scoreLow),
    scoreHigh: usePrediction(({ scoreHigh }) => scoreHigh)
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

function LiveMarker(): ReactNode {
  return <ScaleMarker composite={usePrediction(({ composite }) => composite)} />;
}

function LiveScale({ exam }: Props): ReactNode {
  return <ScoreScale exam={exam} {...useScores()} marker={<LiveMarker />} />;
}

function CloseCall({ exam, isAside }: Props & { isAside?: boolean }): ReactNode {
  return (
    <LiveLine
      variant='small'
      words={(prediction) => closeCallText(exam, prediction)}
      style={isAside ? styles.right : undefined}
    />
  );
}

function NextScore({ exam }: Props): ReactNode {
  return (
    <LiveLine
      testID='next-score'
      variant='small'
      words={({ composite }) => nextScoreText(exam, composite)}
    />
  );
}

export function LiveScoreCard({ exam, room }: Props & { room: Room }): ReactNode {
  const { isCompact, isMinimal } = room;
  return (
    <LeadCard isCompact={isCompact}>
      <ScoreHeadline score={<LiveNumerals isCompact={isCompact} />}>
        <LiveLine
          testID='composite'
          variant={room.isNarrow ? 'small' : isCompact ? 'strong' : 'figure'}
          words={({ composite }) => percentText(composite)}
          style={styles.right}
        />
        {!isMinimal && <CloseCall exam={exam} isAside />}
      </ScoreHeadline>
      {!isMinimal && (
        <>
          <LiveScale exam={exam} />
          <NextScore exam={exam} />
        </>
      )}
    </LeadCard>
  );
}

/** What a minimal score card has no room for. It scrolls with the rows. */
export function LiveOutlookCard({ exam }: Props): ReactNode {
  const closeCall = closeCallText(exam, { composite: exam.cutoffs.s4, scoreLow: 3, scoreHigh: 4 });
  const longest = `${closeCall}\n${nextScoreText(exam, 0.2)}`;
  return (
    <LeadCard isCompact>
      <LiveScale exam={exam} />
      <SteadyBox tallest={<Text variant='small'>{longest}</Text>}>
        <NextScore exam={exam} />
        <CloseCall exam={exam} />
      </SteadyBox>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' }
});
