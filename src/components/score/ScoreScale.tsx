import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CutoffTable, Score } from '../../data/types';
import { scoreBands } from '../../lib/score/score';
import { PALETTES } from '../../theme/palettes';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

const BAND_HEIGHT = 22;
/** In percent of the scale: between two bands, and the least that holds a numeral. */
const BAND_GAP = 0.6;
const NUMBERED_WIDTH = 3.5;
/** In percent of the scale. A transform moves it with no layout, in multiples of this width. */
const CARRIAGE_WIDTH = 4;

type Props = { table: CutoffTable; scoreLow: Score; scoreHigh: Score; marker: ReactNode };

/** Bands as wide as their share of the composite. The words around it say all that it shows. */
export function ScoreScale({ table, scoreLow, scoreHigh, marker }: Props): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const height = Math.ceil(BAND_HEIGHT * scale);
  return (
    <View aria-hidden style={[styles.scale, { paddingTop: height + 1 }]}>
      {scoreBands(table).map(({ score, from, to }) => (
        <Text
          key={score}
          variant='smallStrong'
          tone='onAccent'
          style={[
            styles.band,
            score >= scoreLow && score <= scoreHigh && styles.predicted,
            {
              left: `${from + BAND_GAP / 2}%`,
              width: `${Math.max(0, to - from - BAND_GAP)}%`,
              height
            }
          ]}
        >
          {to - from >= NUMBERED_WIDTH * scale ? `${score}` : ''}
        </Text>
      ))}
      {marker}
    </View>
  );
}

// The lead card is the same in both themes.
const POINTER = (
  <Svg width={12} height={8}>
    <Path d='M6 0L12 8H0Z' fill={PALETTES.light.onAccent} />
  </Svg>
);

type Shift = `${number}%`;

export function markerShift(composite: number): Shift {
  return `${(100 * composite) / CARRIAGE_WIDTH - 50}%`;
}

export function ScaleMarker({ ref, shift }: { ref?: Ref<View>; shift: Shift }): ReactNode {
  const styles = useStyles();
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

const useStyles = themedStyles((palette) => ({
  scale: { marginTop: space.xs / 2 },
  band: {
    position: 'absolute',
    top: 0,
    overflow: 'hidden',
    lineHeight: BAND_HEIGHT,
    textAlign: 'center',
    borderRadius: 6,
    backgroundColor: palette.accentDeep
  },
  predicted: { color: palette.accentDeep, backgroundColor: palette.onAccent },
  carriage: { width: `${CARRIAGE_WIDTH}%`, alignItems: 'center' }
}));
