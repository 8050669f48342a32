import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { size } from '../../theme/tokens';

const DOUBLE_TAP_MS = 350;

type Spot = { left: number; top: number };
type Taps = { last?: Spot; shielded?: Spot; shieldLast: () => void };

function createTaps(): StoreApi<Taps> {
  return createStore((set) => ({
    shieldLast: () => set(({ last }) => ({ shielded: last && { ...last } }))
  }));
}

const TapsContext = createContext<StoreApi<Taps> | null>(null);

function useTaps(): StoreApi<Taps> {
  const taps = useContext(TapsContext);
  if (!taps) throw new Error('Taps are only known inside a TapGuard');
  return taps;
}

/**
 * Gives a function to call when something new appears under the finger. The second half of a double
 * tap would otherwise set a slider, or confirm a delete. Taps anywhere else work at once.
 */
export function useShieldLastTap(): () => void {
  return useTaps().getState().shieldLast;
}

/** Gives a function for a control that stays under the finger, and so needs no shield. */
export function useForgetLastTap(): () => void {
  const taps = useTaps();
  return () => taps.setState({ last: undefined });
}

function Shield(): ReactNode {
  const taps = useTaps();
  const spot = useStore(taps, ({ shielded }) => shielded);
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => taps.setState({ shielded: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot, taps]);
  return (
    spot && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, spot]}
      />
    )
  );
}

/** Wraps whatever fills a window of its own, as a dialog does. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const taps = useTaps();
  const noteTap = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean => {
    taps.setState({ last: { left: pageX - size.touch / 2, top: pageY - size.touch / 2 } });
    return false;
  };
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTap}>
      {children}
      <Shield />
    </View>
  );
}

/** Wraps the app, and holds the last tap for all of its windows. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [taps] = useState(createTaps);
  return (
    <TapsContext value={taps}>
      <TapShield>{children}</TapShield>
    </TapsContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: size.touch, height: size.touch }
});
