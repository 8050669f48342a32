import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Score } from '../../data/types';
import { Text } from '../ui/Text';

type Props = { scoreLow: Score; scoreHigh: Score; isCompact?: boolean; testID?: string };

export function ScoreNumerals({ scoreLow, scoreHigh, isCompact, testID }: Props): ReactNode {
  // The numerals are already over twice the body size, so they need not double again.
  const look = { tone: 'onAccent', maxFontSizeMultiplier: 1.5 } as const;
  return (
    <Text testID={testID} variant={isCompact ? 'display' : 'score'} tabular {...look}>
      {scoreLow}
      {scoreHigh !== scoreLow && (
        <>
          {' '}
          <Text variant={isCompact ? 'strong' : 'figure'} style={styles.joiner} {...look}>
            or
          </Text>{' '}
          {scoreHigh}
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // On phones a nested line height would replace the numerals' own.
  joiner: { lineHeight: undefined }
});
