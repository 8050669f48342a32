import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import type { CutoffTable, Score } from '../../data/types';
import { scoreBands } from '../../lib/score';
import { typeface } from '../../theme/fonts';
import { usePalette } from '../../theme/theming';
import { space, typeScale } from '../../theme/tokens';
import { Island } from '../ui/Island';
import { Glider } from '../ui/live/Glider';
import type { Live } from '../ui/live/types';

const BAND_HEIGHT = 22;
const BAND_CORNER = 6;
/** Between two bands, in percent of the scale. */
const BAND_GAP = 0.6;
const MARKER = { width: 12, height: 8 };

type Props = { table: CutoffTable; scoreLow: Score; scoreHigh: Score; composite: Live<number> };

/** Bands as wide as their share of the composite. The words around it say all that it shows. */
export function ScoreScale({ table, scoreLow, scoreHigh, composite }: Props): ReactNode {
  const { onAccent, accentDeep } = usePalette();
  return (
    <View aria-hidden style={styles.scale}>
      <Svg width='100%' height={BAND_HEIGHT}>
        {scoreBands(table).map(({ score, from, to }) => {
          const isPredicted = score >= scoreLow && score <= scoreHigh;
          return (
            <Fragment key={score}>
              <Rect
                x={`${from + BAND_GAP / 2}%`}
                width={`${to - from - BAND_GAP}%`}
                height={BAND_HEIGHT}
                rx={BAND_CORNER}
                fill={isPredicted ? onAccent : accentDeep}
              />
              <SvgText
                x={`${(from + to) / 2}%`}
                y={BAND_HEIGHT / 2 + typeScale.sm.fontSize / 3}
                textAnchor='middle'
                fontSize={typeScale.sm.fontSize}
                fill={isPredicted ? accentDeep : onAccent}
                {...typeface.semibold}
              >
                {score}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
      <Island style={styles.lane}>
        <Glider testID='scale-marker' percent={composite}>
          <Marker />
        </Glider>
      </Island>
    </View>
  );
}

const Marker = memo(function Marker(): ReactNode {
  const { width, height } = MARKER;
  return (
    <Svg width={width} height={height}>
      <Path d={`M${width / 2} 0L${width} ${height}H0Z`} fill={usePalette().onAccent} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  scale: { marginTop: space.xs, gap: space.xs / 4 },
  lane: { height: MARKER.height }
});
