import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Score } from '../../data/types';
import { Text } from '../ui/Text';

type Props = { scoreLow: Score; scoreHigh: Score; isCompact?: boolean; testID?: string };

export function ScoreNumerals({ scoreLow, scoreHigh, isCompact, testID }: Props): ReactNode {
  // The numerals are already over twice the body size, so they need not double again.
  const look = {
    tone: 'onAccent',
    maxFontSizeMultiplier: 1.5,
    variant: isCompact ? 'display' : 'score'
  } as const;
  return (
    <View testID={testID} accessible style={styles.numerals}>
      <Text {...look} tabular>{`${scoreLow}`}</Text>
      {scoreHigh !== scoreLow && (
        <>
          <Text {...look} variant={isCompact ? 'strong' : 'figure'}>
            {' or '}
          </Text>
          <Text {...look} tabular>{`${scoreHigh}`}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  numerals: { flexDirection: 'row', alignItems: 'baseline' }
});
