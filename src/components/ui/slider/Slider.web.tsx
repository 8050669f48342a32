import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { listenToSlider } from './sliderGestures';
import type { SliderProps } from './types';
import './Slider.css';

/**
 * The browser's own slider, as phones get the system's. The slider library's web build is an
 * imitation with no keys, which takes a scroll for a drag.
 */
export function Slider({ name, value, max, inWords, testID, onChange }: SliderProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const getValue = useEffectEvent(() => value);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    const listening = new AbortController();
    if (input.current)
      listenToSlider(input.current, { getValue, onChange: report, signal: listening.signal });
    return () => listening.abort();
  }, []);
  // Not a `value` prop: React would put the old value back before the gestures had read the new.
  useLayoutEffect(() => {
    if (input.current) input.current.valueAsNumber = value;
  }, [value, max]);
  return (
    <input
      ref={input}
      type='range'
      className='slider'
      data-testid={testID}
      min={0}
      max={max}
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={inWords}
    />
  );
}
