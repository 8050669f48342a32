import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import SystemSlider from '@react-native-community/slider';
import { usePalette } from '../../../theme/theming';
import { size } from '../../../theme/tokens';
import { useLiveValue } from './following';
import type { SliderProps } from './types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  name,
  value: live,
  max,
  inWords,
  testID,
  onChange
}: SliderProps): ReactNode {
  const value = useLiveValue(live);
  const palette = usePalette();
  return (
    // Screen readers get this view, not the system control: on iOS that one never receives the
    // name, and on Android it speaks the value it had before the last drag.
    <View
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
        testID={testID}
        importantForAccessibility='no-hide-descendants'
        accessibilityElementsHidden
        value={value}
        maximumValue={max}
        step={1}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onChange}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={palette.accent}
        thumbSize={size.thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: size.touch, justifyContent: 'center' }
});
