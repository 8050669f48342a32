import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Heading } from './Heading';

type Props = { title: string; children: ReactNode };

/** Settings that belong together, under small capitals. */
export function Group({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <Heading of='group'>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginVertical: space.sm }
});
