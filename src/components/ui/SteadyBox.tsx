import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

type Props = {
  /** About the tallest that the children can get. It is measured once and never seen. */
  tallest: ReactNode;
  children: ReactNode;
};

function MeasuredBox({ tallest, children }: Props): ReactNode {
  const [reserved, setReserved] = useState<number>();
  const [needed, setNeeded] = useState(0);
  const grow = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > Math.max(needed, reserved ?? 0)) setNeeded(layout.height);
  };
  return (
    <View style={{ minHeight: Math.max(reserved ?? 0, needed) }}>
      {reserved === undefined && (
        <View
          aria-hidden
          style={styles.unseen}
          onLayout={({ nativeEvent }) => setReserved(nativeEvent.layout.height)}
        >
          {tallest}
        </View>
      )}
      <View onLayout={grow} style={styles.over}>
        {children}
      </View>
    </View>
  );
}

/**
 * Keeps one height whatever its children say, so that nothing moves under a dragging finger.
 * Should they wrap worse than `tallest`, it grows to fit and stays so.
 */
export function SteadyBox(props: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return <MeasuredBox key={`${width} ${fontScale}`} {...props} />;
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  over: { position: 'absolute', top: 0, left: 0, right: 0 }
});
