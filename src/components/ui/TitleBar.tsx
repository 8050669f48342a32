import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, typeScale } from '../../theme/tokens';
import { IconButton } from './IconButton';

type Props = { onClose: () => void; trailingSpace?: number; children: ReactNode };

/** The top of a screen that covers the tabs. It is never shorter than a text button in its corner. */
export function TitleBar({ onClose, trailingSpace = space.lg, children }: Props): ReactNode {
  const minHeight = typeScale.md.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.strip, { minHeight, paddingRight: trailingSpace }]}>
      <IconButton icon='close' name='Close' testID='close' onPress={onClose} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs
  },
  words: { flex: 1 }
});
