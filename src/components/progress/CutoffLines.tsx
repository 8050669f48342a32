import type { ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import type { Exam } from '../../data/types';
import { keptApart } from '../../lib/history/chart';
import { cutoffOf, SCORES_WITH_CUTOFF } from '../../lib/score/score';
import { percentText } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { usePalette } from '../../theme/theming';
import { typeScale } from '../../theme/tokens';

const DASHES = '4 4';

type Props = { exam: Exam; width: number; plotWidth: number; yOf: (composite: number) => number };

export function CutoffLines({ exam, width, plotWidth, yOf }: Props): ReactNode {
  const { accentInk, outline, inkMuted } = usePalette();
  const fontSize = typeScale.xs.fontSize * useTextScale();
  const goal = useGoal(exam.id);
  const cutoffs = SCORES_WITH_CUTOFF.map((score) => cutoffOf(exam, score));
  const goalCutoff = cutoffOf(exam, goal);
  const lineAt = (cutoff: number): string => `M0 ${yOf(cutoff)}h${plotWidth}`;
  // Counted upwards, as the cutoffs rise.
  const labelHeights = keptApart(
    cutoffs.map((cutoff) => -yOf(cutoff)),
    fontSize
  );
  return (
    <>
      <Path
        d={cutoffs
          .filter((cutoff) => cutoff !== goalCutoff)
          .map(lineAt)
          .join('')}
        stroke={outline}
        strokeDasharray={DASHES}
      />
      <Path d={lineAt(goalCutoff)} stroke={accentInk} strokeWidth={2} strokeDasharray={DASHES} />
      {SCORES_WITH_CUTOFF.map((score, index) => (
        <SvgText
          key={score}
          testID={`cutoff-${score}`}
          x={width}
          y={fontSize / 3 - (labelHeights[index] ?? 0)}
          textAnchor='end'
          fontSize={fontSize}
          fill={score === goal ? accentInk : inkMuted}
          {...(score === goal ? typeface.semibold : typeface.regular)}
        >
          {`${score === goal ? 'Goal ' : ''}${score} · ${percentText(cutoffOf(exam, score))}`}
        </SvgText>
      ))}
    </>
  );
}
