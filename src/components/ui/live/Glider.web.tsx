import type { ReactNode } from 'react';
import { follow } from './following';
import { GLIDER_STYLE, glideTo } from './glide';
import type { GliderProps } from './types';

export function Glider({ percent, testID, children }: GliderProps): ReactNode {
  const attach = ({ style }: HTMLDivElement): (() => void) =>
    follow(percent, (value) => (style.transform = `translateX(${glideTo(value)})`));
  return (
    <div ref={attach} data-testid={testID} style={{ ...GLIDER_STYLE, willChange: 'transform' }}>
      {children}
    </div>
  );
}
