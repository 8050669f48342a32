import type { ReactNode } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';
import type { Prediction } from '../../data/types';
import { usePrediction } from '../../hooks/useForecast';
import { typeScale } from '../../theme/tokens';
import { Text } from '../ui/Text';

const LINE_HEIGHTS = {
  small: typeScale.sm.lineHeight,
  strong: typeScale.md.lineHeight,
  figure: typeScale.lg.lineHeight
};

type Props = {
  words: (prediction: Prediction) => string;
  variant: keyof typeof LINE_HEIGHTS;
  testID?: string;
  style?: TextStyle;
};

// Only this redraws on a step. The styled text around it does not.
function LiveWords({ words }: Pick<Props, 'words'>): ReactNode {
  return usePrediction(words);
}

/** A line of the score card that follows the draft, and keeps its space while it is empty. */
export function LiveLine({ words, variant, testID, style }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ minHeight: Math.ceil(LINE_HEIGHTS[variant] * fontScale) }}>
      <Text
        testID={testID}
        variant={variant}
        tone='onAccent'
        tabular={variant !== 'small'}
        style={style}
      >
        <LiveWords words={words} />
      </Text>
    </View>
  );
}
