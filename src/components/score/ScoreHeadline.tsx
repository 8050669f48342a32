import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

type Props = { score: ReactNode; children: ReactNode };

/** The score on the left; the composite, and a line under it, on the right. */
export function ScoreHeadline({ score, children }: Props): ReactNode {
  return (
    <View style={styles.headline}>
      {score}
      <View style={styles.aside}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  aside: { flex: 1 }
});
