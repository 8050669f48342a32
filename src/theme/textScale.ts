import { useWindowDimensions } from 'react-native';

/** Past twice its size, a long word such as "Macroeconomics" is wider than a phone. */
export const MAX_TEXT_SCALE = 2;

/** How much the system enlarges our text, for whatever must grow with it. */
export function useTextScale(): number {
  return Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);
}
