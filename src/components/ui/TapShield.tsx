import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { size } from '../../theme/tokens';

const DOUBLE_TAP_MS = 350;

type Spot = { left: number; top: number };

let lastTap: Spot | undefined;

const useShield = create<{ spot?: Spot }>(() => ({}));

/**
 * Call when something new appears under the finger. The second half of a double tap would
 * otherwise set a slider, or confirm a delete. Taps anywhere else work at once.
 */
export function shieldLastTap(): void {
  useShield.setState({ spot: lastTap && { ...lastTap } });
}

function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTap = { left: pageX - size.touch / 2, top: pageY - size.touch / 2 };
  return false;
}

/** Wraps whatever fills the window: the app, and each dialog. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const spot = useShield((state) => state.spot);
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useShield.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTap}>
      {children}
      {spot && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.shield, spot]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: size.touch, height: size.touch }
});
