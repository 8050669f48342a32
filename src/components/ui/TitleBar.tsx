import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from './IconButton';

type Props = { onClose: () => void; trailingSpace?: number; children: ReactNode };

/** The top of a screen that covers the tabs. */
export function TitleBar({ onClose, trailingSpace = space.lg, children }: Props): ReactNode {
  return (
    <View style={[styles.strip, { paddingRight: trailingSpace }]}>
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
