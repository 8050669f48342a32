import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

type Props = { title?: string; onClose: () => void; trailingSpace?: number };

/** The top of a screen that covers the tabs. */
export function TitleBar({ title, onClose, trailingSpace = space.lg }: Props): ReactNode {
  return (
    <View style={[styles.strip, { paddingRight: trailingSpace }]}>
      <IconButton icon='close' name='Close' onPress={onClose} />
      <View style={styles.words}>{title ? <Heading of='bar'>{title}</Heading> : null}</View>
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
