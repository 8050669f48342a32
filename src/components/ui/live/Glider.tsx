import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveValue } from './following';
import { GLIDER_STYLE, glideTo } from './glide';
import type { GliderProps } from './types';

export function Glider({ percent, ...rest }: GliderProps): ReactNode {
  const translateX = glideTo(useLiveValue(percent));
  return <View {...rest} style={[GLIDER_STYLE, { transform: [{ translateX }] }]} />;
}
