import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { percentText } from '../../lib/wording';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { usePalette } from '../../theme/theming';
import { space, typeScale } from '../../theme/tokens';

const DIAMOND = 9;
const RING = 8;
const CAPTION_OFFSET = RING + 4;
/** In ems, a little over these captions' average. A drawing cannot measure its text. */
const LETTER_WIDTH = 0.58;

export type Spot = { x: number; y: number; composite: number };

type CaptionProps = { spot: Spot; name: string; isAbove: boolean; plotWidth: number };

function Caption({ spot, name, isAbove, plotWidth }: CaptionProps): ReactNode {
  const { ink, page } = usePalette();
  const scale = useTextScale();
  const text = `${name} ${percentText(spot.composite)}`;
  const ems = text.length * LETTER_WIDTH;
  const fontSize = Math.min(typeScale.xs.fontSize * scale, plotWidth / ems);
  const [width, height] = [ems * fontSize, typeScale.xs.lineHeight * scale];
  const x = Math.max(0, Math.min(spot.x - width / 2, plotWidth - width));
  const y = isAbove ? spot.y - CAPTION_OFFSET - height : spot.y + CAPTION_OFFSET;
  return (
    <>
      {/* A backing, so that the caption reads where lines cross it. */}
      <Rect x={x} y={y} width={width} height={height} rx={space.xs} fill={page} />
      <SvgText
        x={x + width / 2}
        y={y + height / 2 + fontSize / 3}
        textAnchor='middle'
        fontSize={fontSize}
        fill={ink}
        {...typeface.semibold}
      >
        {text}
      </SvgText>
    </>
  );
}

type Props = { best: Spot; latest: Spot; plotWidth: number };

/** Best is a diamond and latest a ring. Their captions face away from each other, or are one. */
export function ChartHighlights({ best, latest, plotWidth }: Props): ReactNode {
  const outline = { fill: 'none', stroke: usePalette().ink, strokeWidth: 2 };
  const isOnePoint = best.x === latest.x;
  const isBestHigher = best.y <= latest.y;
  const ringed = (
    <G testID='chart-latest'>
      <Circle cx={latest.x} cy={latest.y} r={RING} {...outline} />
      <Caption
        spot={latest}
        name={isOnePoint ? 'Best and latest' : 'Latest'}
        isAbove={isOnePoint || !isBestHigher}
        plotWidth={plotWidth}
      />
    </G>
  );
  if (isOnePoint) return <G testID='chart-best'>{ringed}</G>;
  return (
    <>
      <G testID='chart-best'>
        <Path
          d={`M${best.x} ${best.y - DIAMOND}l${DIAMOND} ${DIAMOND}l-${DIAMOND} ${DIAMOND}l-${DIAMOND} -${DIAMOND}Z`}
          {...outline}
        />
        <Caption spot={best} name='Best' isAbove={isBestHigher} plotWidth={plotWidth} />
      </G>
      {ringed}
    </>
  );
}
