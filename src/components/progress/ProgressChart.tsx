import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import type { Exam } from '../../data/types';
import { dayText } from '../../lib/dates';
import { shownRange, thinned } from '../../lib/history/chart';
import type { ExamHistory } from '../../lib/history/history';
import { chartText } from '../../lib/history/historyWording';
import { isPart } from '../../lib/history/records';
import type { Standing } from '../../lib/history/standing';
import { dotted } from '../../lib/wording';
import { useTextScale } from '../../theme/textScale';
import { usePalette } from '../../theme/theming';
import { space } from '../../theme/tokens';
import { useColumnWidth } from '../../theme/useColumnWidth';
import { Text } from '../ui/Text';
import { ChartHighlights, type Spot } from './ChartHighlights';
import { CutoffLines } from './CutoffLines';

const HEIGHT = 180;
/** Room for a caption above the highest point and below the lowest. */
const MARGIN_Y = 26;
const MARGIN_X = 12;
const CUTOFF_LABEL_WIDTH = 76;
/** More dots than this would run into each other, so the line stands alone. */
const MAX_DOTS = 40;
const COLUMN_WIDTH = 3;

type Props = { exam: Exam; history: ExamHistory };

/** The standing after each test. */
export function ProgressChart({ exam, history }: Props): ReactNode {
  const { accent, page } = usePalette();
  const scale = useTextScale();
  const width = useColumnWidth() - 2 * space.lg;
  const plotWidth = width - CUTOFF_LABEL_WIDTH * scale;
  const { standings, best, latest } = history;
  const line = thinned(
    standings.map(({ composite }, index) => ({ index, composite })),
    Math.ceil(width / COLUMN_WIDTH)
  );
  const [low, high] = shownRange(exam, line);
  // Evenly spaced, so that thirty tests of one day do not share a spot.
  const xOf = (index: number): number =>
    standings.length === 1
      ? plotWidth / 2
      : MARGIN_X + (index / (standings.length - 1)) * (plotWidth - 2 * MARGIN_X);
  const yOf = (composite: number): number =>
    scale * (MARGIN_Y + ((high - composite) / (high - low)) * (HEIGHT - 2 * MARGIN_Y));
  const spotOf = (standing: Standing): Spot => ({
    x: xOf(standings.indexOf(standing)),
    y: yOf(standing.composite),
    composite: standing.composite
  });
  const dots = standings.length <= MAX_DOTS ? standings : [];
  const solid = { testID: 'chart-point', fill: accent };
  const hollow = { testID: 'chart-part', fill: page, stroke: accent, strokeWidth: 1.5 };
  const days = new Set([standings[0] ?? latest, latest].map(({ test }) => dayText(test.takenOn)));
  return (
    <View testID='chart' accessible role='img' aria-label={chartText(history)}>
      <Svg width={width} height={HEIGHT * scale}>
        <CutoffLines exam={exam} width={width} plotWidth={plotWidth} yOf={yOf} />
        <Polyline
          points={line.map(({ index, composite }) => `${xOf(index)},${yOf(composite)}`).join(' ')}
          fill='none'
          stroke={accent}
          strokeWidth={dots.length > 0 ? 2 : 1}
          strokeLinejoin='round'
        />
        {dots.map(({ test, composite }, index) => (
          <Circle
            key={test.id}
            cx={xOf(index)}
            cy={yOf(composite)}
            r={3.5}
            {...(isPart(test) ? hollow : solid)}
          />
        ))}
        <ChartHighlights best={spotOf(best)} latest={spotOf(latest)} plotWidth={plotWidth} />
      </Svg>
      <Text variant='caption' tone='inkMuted' style={styles.days}>
        {dotted(
          [...days].join(' to '),
          dots.some(({ test }) => isPart(test)) && 'Hollow points are parts'
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { textAlign: 'center' }
});
