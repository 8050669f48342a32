import type { ReactNode } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { usePalette } from '../../theme/theming';
import { typeScale } from '../../theme/tokens';

const DIAMOND = 6;
const RING = 9;
/** A caption nearer than this to an end of the plot is aligned inwards. */
const EDGE = 56;

type Props = { kind: 'best' | 'latest'; x: number; y: number; plotWidth: number; caption: string };

/** Best is a diamond with its caption above; latest is a ring with its caption below. */
export function ChartMark({ kind, x, y, plotWidth, caption }: Props): ReactNode {
  const { ink, page } = usePalette();
  const scale = useTextScale();
  const edge = Math.min(EDGE * scale, plotWidth / 2);
  const anchor = x < edge ? 'start' : x > plotWidth - edge ? 'end' : 'middle';
  const words = {
    ...typeface.semibold,
    fontSize: typeScale.xs.fontSize * scale,
    textAnchor: anchor,
    x: x + { start: -RING, middle: 0, end: RING }[anchor],
    y: kind === 'best' ? y - RING - 5 : y + RING + typeScale.xs.lineHeight * scale,
    children: caption
  } as const;
  return (
    <G testID={`chart-${kind}`}>
      {kind === 'best' ? (
        <Path
          d={`M${x} ${y - DIAMOND}l${DIAMOND} ${DIAMOND}l-${DIAMOND} ${DIAMOND}l-${DIAMOND} -${DIAMOND}Z`}
          fill={ink}
        />
      ) : (
        <Circle cx={x} cy={y} r={RING} fill='none' stroke={ink} strokeWidth={2} />
      )}
      {/* A halo, so that the caption reads where lines cross it. */}
      <SvgText {...words} fill={page} stroke={page} strokeWidth={4} strokeLinejoin='round' />
      <SvgText {...words} fill={ink} />
    </G>
  );
}
