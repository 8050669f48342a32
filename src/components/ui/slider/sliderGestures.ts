import { size } from '../../../theme/tokens';
import { intentAt, type SliderTouch } from './touchIntent';

type Gestures = {
  getValue: () => number | undefined;
  onChange: (value: number | undefined) => void;
  signal: AbortSignal;
};

/**
 * Reports what the user does to a browser's range input. Mouse and keys work as the browser has
 * them. Touches are read here, because a browser moves the thumb before it knows that the finger
 * is scrolling.
 */
export function listenToSlider(
  input: HTMLInputElement,
  { getValue, onChange, signal }: Gestures
): void {
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    handle: (event: HTMLElementEventMap[Type]) => void
  ): void => input.addEventListener(type, handle, { signal, passive: false });

  let touch: SliderTouch | undefined;

  const seek = (x: number): void => {
    const { left, width } = input.getBoundingClientRect();
    onChange((Number(input.max) * (x - left - size.thumb / 2)) / (width - size.thumb));
  };

  on('pointerdown', ({ pointerType, clientX: x, clientY: y }) => {
    touch =
      pointerType === 'mouse' ? undefined : { x, y, valueBefore: getValue(), intent: 'resting' };
  });
  on('touchstart', ({ cancelable }) => {
    // Browsers do not let the touch that stops a coasting list be cancelled.
    if (touch && !cancelable) touch.intent = 'scrolling';
  });
  on('pointermove', ({ clientX, clientY }) => {
    if (touch) touch.intent = intentAt(touch, clientX, clientY);
    if (touch?.intent === 'dragging') seek(clientX);
  });
  on('pointercancel', () => {
    if (touch?.intent === 'dragging') onChange(touch.valueBefore);
    if (touch) touch.intent = 'scrolling';
  });
  on('pointerup', ({ clientX }) => {
    if (!touch) onChange(input.valueAsNumber);
    else if (touch.intent !== 'scrolling') seek(clientX);
  });
  for (const type of ['touchend', 'touchcancel', 'keydown'] as const)
    on(type, () => (touch = undefined));

  on('input', () => {
    if (touch) input.value = `${getValue() ?? 0}`;
    else onChange(input.valueAsNumber);
  });
  // Home at 0 fires no input event, yet it sets the row again.
  on('keyup', ({ key }) => {
    if (/^(Arrow|Home|End)/.test(key)) onChange(input.valueAsNumber);
  });
}
