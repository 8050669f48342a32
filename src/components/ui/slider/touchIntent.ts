/** How far a finger may wander and still be tapping. */
const SLOP = 8;

export type SliderTouch = {
  x: number;
  y: number;
  valueBefore: number | undefined;
  intent: 'resting' | 'dragging' | 'scrolling';
};

/** The first clear direction that a touch takes decides what it is. */
export function intentAt(touch: SliderTouch, x: number, y: number): SliderTouch['intent'] {
  const [across, down] = [Math.abs(x - touch.x), Math.abs(y - touch.y)];
  if (touch.intent !== 'resting' || Math.max(across, down) <= SLOP) return touch.intent;
  return across > down ? 'dragging' : 'scrolling';
}
