import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import SystemSlider from '@react-native-community/slider';
import { usePalette } from '../../../theme/theming';
import { size } from '../../../theme/tokens';
import { useLive } from '../useLive';
import { intentAt, type SliderTouch } from './touchIntent';
import type { SliderProps } from './types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  name,
  live,
  isMuted,
  max,
  inWords,
  testID,
  onChange
}: SliderProps): ReactNode {
  const entered = useLive(live);
  const value = entered ?? 0;
  const palette = usePalette();
  const touch = useRef<SliderTouch>(undefined);
  const [redraws, setRedraws] = useState(0);

  // On iOS a thumb drifts with a finger that is scrolling, and the cancelled touch then commits it.
  // Android's control waits for a sideways move by itself.
  const abandon = (): void => {
    if (!touch.current) return;
    touch.current.intent = 'scrolling';
    if (entered !== touch.current.valueBefore) onChange(touch.current.valueBefore);
  };
  const scrollGuard = Platform.OS === 'ios' && {
    onTouchStart: ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) => {
      touch.current = { x, y, valueBefore: entered, intent: 'resting' };
    },
    onTouchMove: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      if (!touch.current) return;
      touch.current.intent = intentAt(touch.current, pageX, pageY);
      if (touch.current.intent === 'scrolling') abandon();
    },
    onTouchCancel: abandon
  };
  const isAbandoned = (): boolean => touch.current?.intent === 'scrolling';

  return (
    // Screen readers get this view, not the system control: on iOS that one never receives the
    // name, and on Android it speaks the value it had before the last drag.
    <View
      {...scrollGuard}
      accessible
      accessibilityRole='adjustable'
      aria-label={name}
      aria-valuetext={inWords(value)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.frame}
    >
      <SystemSlider
        // The control ignores `value` during a touch, so a drifted thumb is put back by a new one.
        key={redraws}
        testID={testID}
        importantForAccessibility='no-hide-descendants'
        accessibilityElementsHidden
        value={value}
        maximumValue={max}
        step={1}
        tapToSeek
        onValueChange={(reached) => isAbandoned() || onChange(reached)}
        onSlidingComplete={(reached) => {
          if (!isAbandoned()) onChange(reached);
          else if (reached !== (touch.current?.valueBefore ?? 0)) setRedraws(redraws + 1);
        }}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={isMuted ? palette.outline : palette.accent}
        thumbSize={size.thumb}
        style={Platform.OS === 'android' && styles.stretched}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, height: size.touch, justifyContent: 'center' },
  // The style reaches only the library's wrapper, but as a row that stretches the control.
  stretched: { height: size.touch, flexDirection: 'row' }
});
