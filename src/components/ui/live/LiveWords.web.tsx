import type { ReactNode } from 'react';
import { follow } from './following';
import type { LiveWordsProps } from './types';

export function LiveWords({ words }: LiveWordsProps): ReactNode {
  const attach = (span: HTMLSpanElement): (() => void) => {
    // Changing a text node's data is cheaper than replacing the node.
    const text = document.createTextNode('');
    span.replaceChildren(text);
    return follow(words, (value) => (text.data = value));
  };
  return <span ref={attach} />;
}
