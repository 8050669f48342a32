import type { ReactNode } from 'react';

/** An installed app keeps its tests, so only the browser's twin has anything to say. */
export function SafariNotice(): ReactNode {
  return null;
}
