import { Fragment, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import type { CutoffTable, Score } from '../../data/types';
import { scoreBands } from '../../lib/score/score';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { PALETTES } from '../../theme/palettes';
import { space, typeScale } from '../../theme/tokens';

const BAND_HEIGHT = 22;
const BAND_CORNER = 6;
/** In percent of the scale: between two bands, and the least that holds a numeral. */
const BAND_GAP = 0.6;
const NUMBERED_WIDTH = 3;
const MARKER = { width: 12, height: 8 };
/** In percent of the scale. A transform moves it with no layout, in multiples of this width. */
const CARRIAGE_WIDTH = 4;

// The lead card is the same in both themes.
const { onAccent, accentDeep } = PALETTES.light;

type Props = { table: CutoffTable; scoreLow: Score; scoreHigh: Score; marker: ReactNode };

/** Bands as wide as their share of the composite. The words around it say all that it shows. */
export function ScoreScale({ table, scoreLow, scoreHigh, marker }: Props): ReactNode {
  const scale = useTextScale();
  const [height, fontSize] = [BAND_HEIGHT * scale, typeScale.sm.fontSize * scale];
  return (
    <View aria-hidden style={styles.scale}>
      <Svg width='100%' height={height}>
        {scoreBands(table).map(({ score, from, to }) => {
          const isPredicted = score >= scoreLow && score <= scoreHigh;
          return (
            <Fragment key={score}>
              <Rect
                x={`${from + BAND_GAP / 2}%`}
                width={`${Math.max(0, to - from - BAND_GAP)}%`}
                height={height}
                rx={BAND_CORNER}
                fill={isPredicted ? onAccent : accentDeep}
              />
              {to - from >= NUMBERED_WIDTH && (
                <SvgText
                  x={`${(from + to) / 2}%`}
                  y={height / 2 + fontSize / 3}
                  textAnchor='middle'
                  fontSize={fontSize}
                  fill={isPredicted ? accentDeep : onAccent}
                  {...typeface.semibold}
                >
                  {`${score}`}
                </SvgText>
              )}
            </Fragment>
          );
        })}
      </Svg>
      {marker}
    </View>
  );
}

const POINTER = (
  <Svg {...MARKER}>
    <Path d={`M${MARKER.width / 2} 0L${MARKER.width} ${MARKER.height}H0Z`} fill={onAccent} />
  </Svg>
);

type Shift = `${number}%`;

export function markerShift(composite: number): Shift {
  return `${(100 * composite) / CARRIAGE_WIDTH - 50}%`;
}

export function ScaleMarker({ ref, shift }: { ref?: Ref<View>; shift: Shift }): ReactNode {
  return (
    <View
      ref={ref}
      testID='scale-marker'
      style={[styles.carriage, { transform: [{ translateX: shift }] }]}
    >
      {POINTER}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginTop: space.xs / 2, gap: space.xs / 4 },
  carriage: { width: `${CARRIAGE_WIDTH}%`, alignItems: 'center' }
});
