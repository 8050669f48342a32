import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWriting } from '../useLive.web';
import { listenToSlider } from './sliderGestures';
import type { SliderProps } from './types';
import './Slider.css';

/**
 * The browser's own slider, as phones get the system's. The slider library's web build is an
 * imitation with no keys, which takes a scroll for a drag.
 */
export function Slider({
  name,
  live,
  isMuted,
  max,
  inWords,
  testID,
  onChange
}: SliderProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const getValue = useEffectEvent(live.get);
  const report = useEffectEvent(onChange);
  useLayoutEffect(() => {
    const listening = new AbortController();
    if (input.current)
      listenToSlider(input.current, { getValue, onChange: report, signal: listening.signal });
    return () => listening.abort();
  }, []);
  useWriting(live, (value = 0) => {
    if (!input.current) return;
    input.current.valueAsNumber = value;
    input.current.setAttribute('aria-valuenow', `${value}`);
    input.current.setAttribute('aria-valuetext', inWords(value));
  });
  return (
    <div className='lane'>
      <input
        ref={input}
        type='range'
        className={isMuted ? 'slider muted' : 'slider'}
        data-testid={testID}
        min={0}
        max={max}
        aria-label={name}
        aria-valuemin={0}
        aria-valuemax={max}
      />
    </div>
  );
}
