import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

/** The app's width, known without a measurement and so in a screen's first frame. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}
