import type { ReactNode } from 'react';
import { useLiveValue } from './following';
import type { LiveWordsProps } from './types';

/** Goes inside a Text, which then need not redraw when the words change. */
export function LiveWords({ words }: LiveWordsProps): ReactNode {
  return useLiveValue(words);
}
