import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Island } from './Island';

type Props = {
  /** The tallest that the children can get. It is measured once and never seen. */
  tallest: ReactNode;
  children: ReactNode;
};

/** Keeps one height whatever its children say, so that nothing moves under a dragging finger. */
export function SteadyBox({ tallest, children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const conditions = `${width} ${fontScale}`;
  const [measured, setMeasured] = useState<{ conditions: string; height: number }>();
  const height = measured?.conditions === conditions ? measured.height : undefined;
  return (
    <View style={{ height }}>
      {height === undefined && (
        <View
          key={conditions}
          aria-hidden
          style={styles.unseen}
          onLayout={({ nativeEvent }) =>
            setMeasured({ conditions, height: nativeEvent.layout.height })
          }
        >
          {tallest}
        </View>
      )}
      <Island style={StyleSheet.absoluteFill}>{children}</Island>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 }
});
