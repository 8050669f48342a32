import { useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type Text as PlainText,
  type TextStyle
} from 'react-native';
import type { CutoffTable, Prediction } from '../../data/types';
import { useDraft, useLiveDraft } from '../../hooks/useDraft';
import type { Room } from '../../hooks/useRoom';
import { resultsOf, type Draft } from '../../lib/draft/draft';
import { lastResult } from '../../lib/memo';
import { pointsOf, predict } from '../../lib/score/score';
import {
  closeCallText,
  nextScoreText,
  percentText,
  REST_ASSUMED,
  scoreText
} from '../../lib/wording';
import { space, typeScale } from '../../theme/tokens';
import { FootedCard, LeadCard } from '../score/LeadCard';
import { ScoreHeadline } from '../score/ScoreHeadline';
import { ScoreNumerals } from '../score/ScoreNumerals';
import { markerShift, ScaleMarker, ScoreScale } from '../score/ScoreScale';
import { Announced } from '../ui/Announced';
import { Text } from '../ui/Text';
import { useLive } from '../ui/useLive';
import { useTextRoom } from '../ui/useTextRoom';
import { BlanksStrip } from './BlanksStrip';

type Reading = Prediction & { closeCall: string; nextScore: string };

const readingOf = lastResult((draft: Draft): Reading => {
  const { format, raw } = resultsOf(draft);
  const points = pointsOf(format, raw);
  return {
    ...predict(format, raw),
    closeCall: closeCallText(format.table, points),
    nextScore: nextScoreText(format.table, points)
  };
});
const composite = (draft: Draft): string => percentText(readingOf(draft).composite);
const closeCall = (draft: Draft): string => readingOf(draft).closeCall;
const nextScore = (draft: Draft): string => readingOf(draft).nextScore;
const restAssumed = (draft: Draft): string =>
  resultsOf(draft).format.skipped.length > 0 ? REST_ASSUMED : '';

function useScores(): Omit<Prediction, 'composite'> {
  return {
    scoreLow: useDraft((draft) => readingOf(draft).scoreLow),
    scoreHigh: useDraft((draft) => readingOf(draft).scoreHigh)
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

function LiveMarker(): ReactNode {
  const marker = useRef<View>(null);
  const shift = useLiveDraft((draft) => markerShift(readingOf(draft).composite));
  return <ScaleMarker ref={marker} shift={useLive(shift, () => marker.current, 'translateX')} />;
}

function LiveScale({ table }: { table: CutoffTable }): ReactNode {
  return <ScoreScale table={table} {...useScores()} marker={<LiveMarker />} />;
}

export function LiveScoreCard({ table, room }: { table: CutoffTable; room: Room }): ReactNode {
  const { isCompact, isTight, isMinimal, isNarrow } = room;
  const assumption = useDraft(restAssumed);
  // A line keeps its space while it is empty.
  const line = { height: Math.ceil(typeScale.sm.lineHeight * room.textScale) };
  const body = (
    <>
      <ScoreHeadline
        score={<LiveNumerals isCompact={isCompact} />}
        caption={assumption && !isNarrow ? assumption : undefined}
        isNarrow={isNarrow}
      >
        <LiveWords
          testID='composite'
          variant={isNarrow ? 'small' : isCompact ? 'strong' : 'figure'}
          words={composite}
          style={styles.right}
        />
        {!isMinimal && <LiveWords words={closeCall} style={[styles.right, line]} />}
      </ScoreHeadline>
      {!isMinimal && (
        <>
          <LiveScale table={table} />
          <View style={line}>
            <LiveWords testID='next-score' words={nextScore} />
          </View>
        </>
      )}
    </>
  );
  return isTight ? (
    <LeadCard isCompact>{body}</LeadCard>
  ) : (
    <FootedCard foot={<BlanksStrip />}>{body}</FootedCard>
  );
}

/** What a minimal score card has no room for. It scrolls with the rows. */
export function LiveOutlookCard({ table }: { table: CutoffTable }): ReactNode {
  const roomFor = useTextRoom(2 * (space.lg + space.md));
  const longest = [REST_ASSUMED, nextScoreText(table, 2), closeCallText(table, table.cutoffs.s4)];
  const minHeight = longest.reduce((sum, words) => sum + roomFor({ words }), 0);
  return (
    <LeadCard isCompact>
      <LiveScale table={table} />
      <View style={{ minHeight }}>
        <LiveWords words={restAssumed} />
        <LiveWords testID='next-score' words={nextScore} />
        <LiveWords words={closeCall} />
      </View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' }
});
