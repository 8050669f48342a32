import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import type { Exam, PracticeTest } from '../../data/types';
import { linePoints, shownRange } from '../../lib/chart';
import { dayText } from '../../lib/dates';
import type { ExamHistory } from '../../lib/history';
import { cutoffOf, SCORES_WITH_CUTOFF } from '../../lib/score';
import { chartText, percentText } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { typeface } from '../../theme/fonts';
import { usePalette } from '../../theme/theming';
import { space, typeScale } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { ChartMark } from './ChartMark';

const HEIGHT = 230;
/** Room for a caption above the highest point and below the lowest. */
const MARGIN_Y = 28;
const MARGIN_X = 12;
const CUTOFF_LABEL_WIDTH = 72;
/** More dots than this would run into each other. */
const MAX_DOTS = 40;
const COLUMN_WIDTH = 3;

type Props = { exam: Exam; history: ExamHistory };

type CutoffProps = { exam: Exam; plotWidth: number; yOf: (composite: number) => number };

function CutoffLines({ exam, plotWidth, yOf }: CutoffProps): ReactNode {
  const palette = usePalette();
  const goal = useGoal(exam.id);
  return SCORES_WITH_CUTOFF.map((score) => {
    const cutoff = cutoffOf(exam, score);
    const y = yOf(cutoff);
    const isGoal = score === goal;
    return (
      <G key={score} testID={`cutoff-${score}`}>
        <Line
          x1={0}
          x2={plotWidth}
          y1={y}
          y2={y}
          stroke={isGoal ? palette.accentInk : palette.outline}
          strokeWidth={isGoal ? 2 : 1}
          strokeDasharray='4 4'
        />
        <SvgText
          x={plotWidth + CUTOFF_LABEL_WIDTH}
          y={y + space.xs}
          textAnchor='end'
          fontSize={typeScale.xs.fontSize}
          fill={isGoal ? palette.accentInk : palette.inkMuted}
          {...(isGoal ? typeface.semibold : typeface.regular)}
        >
          {`${isGoal ? 'Goal ' : ''}${score} · ${percentText(cutoff)}`}
        </SvgText>
      </G>
    );
  });
}

function Plot({ exam, history, width }: Props & { width: number }): ReactNode {
  const { accent } = usePalette();
  const { tests } = history;
  const plotWidth = width - CUTOFF_LABEL_WIDTH;
  // Evenly spaced, so that thirty papers of one day do not share a spot.
  const xOf = (index: number): number =>
    tests.length === 1
      ? plotWidth / 2
      : MARGIN_X + (index / (tests.length - 1)) * (plotWidth - 2 * MARGIN_X);
  const points = linePoints(
    tests.map(({ composite }) => composite),
    Math.ceil(width / COLUMN_WIDTH)
  );
  const [low, high] = shownRange(exam, points);
  const yOf = (composite: number): number =>
    MARGIN_Y + ((high - composite) / (high - low)) * (HEIGHT - 2 * MARGIN_Y);
  const mark = (kind: 'best' | 'latest', word: string, test: PracticeTest): ReactNode => (
    <ChartMark
      kind={kind}
      x={xOf(tests.indexOf(test))}
      y={yOf(test.composite)}
      plotWidth={plotWidth}
      caption={`${word} ${percentText(test.composite)}`}
    />
  );
  return (
    <Svg width={width} height={HEIGHT}>
      <CutoffLines exam={exam} plotWidth={plotWidth} yOf={yOf} />
      <Polyline
        points={points.map(({ index, composite }) => `${xOf(index)},${yOf(composite)}`).join(' ')}
        fill='none'
        stroke={accent}
        strokeWidth={tests.length <= MAX_DOTS ? 2 : 1}
        strokeLinejoin='round'
      />
      {tests.length <= MAX_DOTS &&
        points.map(({ index, composite }) => (
          <Circle
            key={index}
            testID='chart-point'
            cx={xOf(index)}
            cy={yOf(composite)}
            r={3.5}
            fill={accent}
          />
        ))}
      {mark('best', 'Best', history.best)}
      {mark('latest', 'Latest', history.latest)}
    </Svg>
  );
}

export function ProgressChart({ exam, history }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const days = new Set(
    [history.tests[0] ?? history.latest, history.latest].map(({ takenOn }) => dayText(takenOn))
  );
  return (
    <View testID='chart' accessible role='img' aria-label={chartText(history)}>
      {/* A hidden screen measures 0 wide. */}
      <View
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && <Plot exam={exam} history={history} width={width} />}
      </View>
      <Text variant='caption' tone='inkMuted' style={styles.days}>
        {[...days].join(' to ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  days: { textAlign: 'center' }
});
