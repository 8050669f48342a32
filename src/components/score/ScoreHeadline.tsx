import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

type Props = {
  score: ReactNode;
  caption?: string;
  isNarrow: boolean;
  isStacked?: boolean;
  children: ReactNode;
};

/** The score on the left; the composite, and a line under it, on the right. Each has its caption. */
export function ScoreHeadline({ score, caption, isNarrow, isStacked, children }: Props): ReactNode {
  return (
    <View style={!isStacked && styles.headline}>
      <View>
        <Text variant='caption' tone='onAccent'>
          {caption ?? (isNarrow ? 'Predicted' : 'Predicted score')}
        </Text>
        {score}
      </View>
      <View style={!isStacked && styles.aside}>
        <Text variant='caption' tone='onAccent' style={!isStacked && styles.caption}>
          Composite
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', gap: space.xs },
  aside: { flex: 1 },
  // It may reach over the numerals' corner, so that a close call cannot wrap it.
  caption: { textAlign: 'right', marginLeft: -space.xl }
});
