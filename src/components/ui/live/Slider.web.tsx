import type { ReactNode } from 'react';
import { follow } from './following';
import { listenToSlider } from './sliderGestures';
import type { SliderProps } from './types';
import './Slider.css';

/**
 * The browser's own slider, as phones get the system's. The slider library's web build is an
 * imitation with no keys, which redraws itself several times on every step.
 */
export function Slider({ name, value, max, inWords, testID, onChange }: SliderProps): ReactNode {
  const attach = (input: HTMLInputElement): (() => void) => {
    const listening = new AbortController();
    listenToSlider(input, { getValue: value.get, onChange, signal: listening.signal });
    const unfollow = follow(value, (shown) => {
      input.value = `${shown}`;
      input.setAttribute('aria-valuenow', `${shown}`);
      input.setAttribute('aria-valuetext', inWords(shown));
    });
    return () => {
      listening.abort();
      unfollow();
    };
  };
  return (
    <input
      ref={attach}
      type='range'
      className='slider'
      data-testid={testID}
      min={0}
      max={max}
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={max}
    />
  );
}
