import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Text as SvgText,
  type CircleProps
} from 'react-native-svg';
import type { Exam, PracticeTest } from '../../data/types';
import { shownRange, thinned, type ChartPoint } from '../../lib/history/chart';
import { dayText } from '../../lib/dates';
import type { ExamHistory } from '../../lib/history/history';
import { isPart } from '../../lib/history/records';
import { cutoffOf, SCORES_WITH_CUTOFF } from '../../lib/score/score';
import { chartText } from '../../lib/history/historyWording';
import { dotted, percentText } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { usePalette } from '../../theme/theming';
import { size, space, typeScale } from '../../theme/tokens';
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
  const scale = useTextScale();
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
          x={plotWidth + CUTOFF_LABEL_WIDTH * scale}
          y={y + space.xs * scale}
          textAnchor='end'
          fontSize={typeScale.xs.fontSize * scale}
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
  const { accent, page } = usePalette();
  const scale = useTextScale();
  const { tests } = history;
  const plotWidth = width - CUTOFF_LABEL_WIDTH * scale;
  // Evenly spaced, so that thirty papers of one day do not share a spot.
  const xOf = (index: number): number =>
    tests.length === 1
      ? plotWidth / 2
      : MARGIN_X + (index / (tests.length - 1)) * (plotWidth - 2 * MARGIN_X);
  const everyPoint = tests.map((test, index) => ({
    index,
    composite: test.composite,
    isPart: isPart(test)
  }));
  const line = thinned(
    everyPoint.filter((point) => !point.isPart),
    Math.ceil(width / COLUMN_WIDTH)
  );
  const parts = thinned(
    everyPoint.filter((point) => point.isPart),
    MAX_DOTS
  );
  const [low, high] = shownRange(exam, [...line, ...parts]);
  const yOf = (composite: number): number =>
    scale * (MARGIN_Y + ((high - composite) / (high - low)) * (HEIGHT - 2 * MARGIN_Y));
  const dot = ({ index, composite }: ChartPoint, look: CircleProps): ReactNode => (
    <Circle key={index} cx={xOf(index)} cy={yOf(composite)} r={3.5} {...look} />
  );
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
    <Svg width={width} height={HEIGHT * scale}>
      <CutoffLines exam={exam} plotWidth={plotWidth} yOf={yOf} />
      <Polyline
        points={line.map(({ index, composite }) => `${xOf(index)},${yOf(composite)}`).join(' ')}
        fill='none'
        stroke={accent}
        strokeWidth={line.length <= MAX_DOTS ? 2 : 1}
        strokeLinejoin='round'
      />
      {line.length <= MAX_DOTS &&
        line.map((point) => dot(point, { testID: 'chart-point', fill: accent }))}
      {mark('best', 'Best', history.best)}
      {mark('latest', 'Latest', history.latest)}
      {parts.map((point) =>
        dot(point, { testID: 'chart-part', fill: page, stroke: accent, strokeWidth: 1.5 })
      )}
    </Svg>
  );
}

export function ProgressChart({ exam, history }: Props): ReactNode {
  // From the window and not a measurement, so that the chart is in the screen's first frame.
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const { tests } = history;
  const days = new Set(
    [tests[0], tests.at(-1)].flatMap((test) => (test ? dayText(test.takenOn) : []))
  );
  return (
    <View testID='chart' accessible role='img' aria-label={chartText(history)}>
      <Plot exam={exam} history={history} width={width} />
      <Text variant='caption' tone='inkMuted' style={styles.days}>
        {dotted([...days].join(' to '), tests.some(isPart) && 'A hollow point is part of an exam')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { textAlign: 'center' }
});
