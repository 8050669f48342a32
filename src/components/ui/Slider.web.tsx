import { useRef, type MouseEvent, type ReactNode } from 'react';
import { size } from '../../theme/tokens';
import type { SliderProps } from './sliderProps';
import './Slider.css';

/**
 * The browser's own slider, as phones get the system's. The slider library's web build is an
 * imitation that has no keys and takes a scroll for a drag.
 */
export function Slider({
  name,
  value,
  max,
  spokenValue,
  testID,
  onChange
}: SliderProps): ReactNode {
  const hasMoved = useRef(false);

  // Browsers report no tap on the present value, and iOS Safari no tap on the track at all.
  const seek = ({ currentTarget, clientX, detail }: MouseEvent<HTMLInputElement>): void => {
    const isPointerClick = detail > 0;
    if (hasMoved.current || !isPointerClick) return;
    const { left, width } = currentTarget.getBoundingClientRect();
    onChange((max * (clientX - left - size.thumb / 2)) / (width - size.thumb));
  };

  return (
    <input
      type='range'
      className='slider'
      data-testid={testID}
      min={0}
      max={max}
      value={value}
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={spokenValue}
      style={{ backgroundSize: `${(100 * value) / max}% 4px, 100% 4px` }}
      onPointerDown={() => (hasMoved.current = false)}
      onChange={({ target }) => {
        hasMoved.current = true;
        onChange(target.valueAsNumber);
      }}
      onClick={seek}
      onKeyUp={({ key }) => /^(Arrow|Home|End)/.test(key) && onChange(value)}
    />
  );
}
