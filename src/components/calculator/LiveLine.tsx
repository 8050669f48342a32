import type { ReactNode } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import type { Prediction } from '../../data/types';
import { useLive } from '../../hooks/useDraft';
import { predictionOf } from '../../lib/forecast';
import { typeScale } from '../../theme/tokens';
import { Island } from '../ui/Island';
import { LiveWords } from '../ui/live/LiveWords';
import { Text } from '../ui/Text';

const LINE_HEIGHTS = {
  small: typeScale.sm.lineHeight,
  strong: typeScale.md.lineHeight,
  figure: typeScale.lg.lineHeight
};

type Props = {
  words: (prediction: Prediction) => string;
  variant?: keyof typeof LINE_HEIGHTS;
  testID?: string;
  style?: TextStyle;
};

/** Words on the score card that follow the draft. */
export function LiveText({ words, variant = 'small', ...rest }: Props): ReactNode {
  return (
    <Text {...rest} variant={variant} tone='onAccent' tabular={variant !== 'small'}>
      <LiveWords words={useLive((draft) => words(predictionOf(draft)))} />
    </Text>
  );
}

/** One line of them, which keeps its space while it is empty. */
export function LiveLine(props: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Island style={{ height: Math.ceil(LINE_HEIGHTS[props.variant ?? 'small'] * fontScale) }}>
      <LiveText {...props} />
    </Island>
  );
}
