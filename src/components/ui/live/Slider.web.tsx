import type { ReactNode } from 'react';
import { size } from '../../../theme/tokens';
import { follow } from './following';
import type { SliderProps } from './types';
import './Slider.css';

function connect(
  input: HTMLInputElement,
  { value, max, inWords, onChange }: SliderProps
): () => void {
  const listening = new AbortController();
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    handle: (event: HTMLElementEventMap[Type]) => void
  ): void => input.addEventListener(type, handle, { signal: listening.signal });

  let hasMoved = false;
  on('pointerdown', () => (hasMoved = false));
  on('input', () => {
    hasMoved = true;
    onChange(input.valueAsNumber);
  });
  // No input event follows a tap or key that lands on the present value.
  on('click', ({ clientX, detail: clickCount }) => {
    if (hasMoved || clickCount === 0) return;
    const { left, width } = input.getBoundingClientRect();
    onChange((max * (clientX - left - size.thumb / 2)) / (width - size.thumb));
  });
  on('keyup', ({ key }) => {
    if (/^(Arrow|Home|End)/.test(key)) onChange(input.valueAsNumber);
  });

  const unfollow = follow(value, (shown) => {
    input.value = `${shown}`;
    input.setAttribute('aria-valuenow', `${shown}`);
    input.setAttribute('aria-valuetext', inWords(shown));
  });
  return () => {
    listening.abort();
    unfollow();
  };
}

/**
 * The browser's own slider, as phones get the system's. The slider library's web build is an
 * imitation that has no keys and takes a scroll for a drag.
 */
export function Slider(props: SliderProps): ReactNode {
  const { name, max, testID } = props;
  return (
    <input
      ref={(input: HTMLInputElement) => connect(input, props)}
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
