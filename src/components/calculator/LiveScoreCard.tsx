import { useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type Text as PlainText,
  type TextStyle
} from 'react-native';
import type { CutoffTable, Format, Prediction } from '../../data/types';
import { useDraft, useLiveDraft } from '../../hooks/useDraft';
import type { Room } from '../../hooks/useRoom';
import type { Draft } from '../../lib/draft/draft';
import { REST_ASSUMED } from '../../lib/setup/setupWording';
import { pointsOf, predict } from '../../lib/score/score';
import { closeCallText, nextScoreText, percentText, scoreText } from '../../lib/wording';
import { typeScale } from '../../theme/tokens';
import { LeadCard } from '../score/LeadCard';
import { ScoreHeadline } from '../score/ScoreHeadline';
import { ScoreNumerals } from '../score/ScoreNumerals';
import { ScoreScale } from '../score/ScoreScale';
import { Announced } from '../ui/Announced';
import { SteadyBox } from '../ui/SteadyBox';
import { Text } from '../ui/Text';
import { useLive } from '../ui/useLive';

const predictionOf = ({ format, raw }: Draft): Prediction => predict(format, raw);
const composite = (draft: Draft): string => percentText(predictionOf(draft).composite);
const closeCall = ({ format, raw }: Draft): string =>
  closeCallText(format.table, pointsOf(format, raw));
const nextScore = ({ format, raw }: Draft): string =>
  nextScoreText(format.table, pointsOf(format, raw));

function useScores(): Omit<Prediction, 'composite'> {
  return {
    scoreLow: useDraft((draft) => predictionOf(draft).scoreLow),
    scoreHigh: useDraft((draft) => predictionOf(draft).scoreHigh)
  };
}

type WordsProps = {
  words: (draft: Draft) => string;
  variant?: 'small' | 'strong' | 'figure';
  testID?: string;
  style?: StyleProp<TextStyle>;
};

function LiveWords({ words, variant = 'small', ...rest }: WordsProps): ReactNode {
  const text = useRef<PlainText>(null);
  return (
    <Text {...rest} ref={text} variant={variant} tone='onAccent' tabular={variant !== 'small'}>
      {useLive(useLiveDraft(words), () => text.current, 'words')}
    </Text>
  );
}

function LiveNumerals({ isCompact }: { isCompact: boolean }): ReactNode {
  const scores = useScores();
  return (
    <Announced aria-label='Predicted score' words={`Predicted score ${scoreText(scores)}`}>
      <ScoreNumerals testID='predicted-score' {...scores} isCompact={isCompact} />
    </Announced>
  );
}

function LiveScale({ table }: { table: CutoffTable }): ReactNode {
  const live = useLiveDraft((draft) => predictionOf(draft).composite);
  return <ScoreScale table={table} {...useScores()} composite={live} />;
}

export function LiveScoreCard({ format, room }: { format: Format; room: Room }): ReactNode {
  const { isCompact, isMinimal, isNarrow } = room;
  // A line keeps its space while it is empty.
  const line = { height: Math.ceil(typeScale.sm.lineHeight * room.textScale) };
  return (
    <LeadCard isCompact={isCompact}>
      {format.leftOut.length > 0 && (
        <Text variant='smallStrong' tone='onAccent'>
          {REST_ASSUMED}
        </Text>
      )}
      <ScoreHeadline score={<LiveNumerals isCompact={isCompact} />} isNarrow={isNarrow}>
        <LiveWords
          testID='composite'
          variant={isNarrow ? 'small' : isCompact ? 'strong' : 'figure'}
          words={composite}
          style={styles.right}
        />
        {!isMinimal && (
          <View style={line}>
            <LiveWords words={closeCall} style={styles.right} />
          </View>
        )}
      </ScoreHeadline>
      {!isMinimal && (
        <>
          <LiveScale table={format.table} />
          <View style={line}>
            <LiveWords testID='next-score' words={nextScore} />
          </View>
        </>
      )}
    </LeadCard>
  );
}

/** What a minimal score card has no room for. It scrolls with the rows. */
export function LiveOutlookCard({ table }: { table: CutoffTable }): ReactNode {
  const longest = `${nextScoreText(table, 2)}\n${closeCallText(table, table.cutoffs.s4)}`;
  return (
    <LeadCard isCompact>
      <LiveScale table={table} />
      <SteadyBox key={longest} tallest={<Text variant='small'>{longest}</Text>}>
        <LiveWords testID='next-score' words={nextScore} />
        <LiveWords words={closeCall} />
      </SteadyBox>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' }
});
