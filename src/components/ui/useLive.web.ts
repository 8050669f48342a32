import { useLayoutEffect } from 'react';
import type { Live, LiveUse } from './useLive';

const WRITERS: Record<LiveUse, (element: HTMLElement, value: string) => void> = {
  words: (element, words) => (element.textContent = words),
  fieldText: (element, text) => {
    // Writing what is there already would interrupt typing.
    if (element instanceof HTMLInputElement && element.value !== text) element.value = text;
  },
  translateX: (element, shift) => (element.style.transform = `translateX(${shift})`)
};

/** Calls `write` after each redraw, and with each new value in between. */
export function useWriting<Value>(live: Live<Value>, write: (value: Value) => void): void {
  useLayoutEffect(() => {
    let written = live.get();
    write(written);
    return live.subscribe(() => {
      const value = live.get();
      if (value !== written) write((written = value));
    });
  });
}

export function useLive(live: Live<string>, element: () => unknown, use: LiveUse): string {
  useWriting(live, (value) => {
    const target = element();
    if (target instanceof HTMLElement) WRITERS[use](target, value);
  });
  return live.get();
}
