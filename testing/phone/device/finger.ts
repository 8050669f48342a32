import { act, fireEvent } from '@testing-library/react-native';
import { boxesOnShow, isScroller, lineage, offsets } from './layout';
import { isAndroid, keyboardTop, phone } from './phones';
import { settle } from './system';

/** Longer than a double tap. */
const BETWEEN_TAPS_MS = 600;

export const clips = (box) => ['hidden', 'scroll'].includes(box.style.overflow);
export const nameOf = ({ props, words, type, children }) =>
  props.testID ?? props['aria-label'] ?? words ?? (children[0] ? nameOf(children[0]) : type);

function boxUnder(box, x, y, shown) {
  // Android ignores `pointerEvents` on a Text.
  const mode =
    isAndroid && box.type === 'Text'
      ? 'auto'
      : (box.style.pointerEvents ?? box.props.pointerEvents);
  const isInside = x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
  if (mode === 'none' || !shown.includes(box) || (clips(box) && !isInside)) return undefined;
  const bottomUp = box.children.toSorted((a, b) => (a.style.zIndex ?? 0) - (b.style.zIndex ?? 0));
  for (const child of mode === 'box-only' ? [] : bottomUp.reverse()) {
    const found = boxUnder(child, x, y, shown);
    if (found) return found;
  }
  return isInside && mode !== 'box-none' ? box : undefined;
}

/** The view that a finger here would touch. */
export function touchedAt({ x, y }, shown = boxesOnShow()) {
  const isOnGlass = x >= 0 && x < phone.width && y >= 0 && y < keyboardTop();
  return isOnGlass ? boxUnder(shown[0], x, y, shown) : undefined;
}

export function placeOf(element) {
  const box = boxesOnShow().find((candidate) => candidate.element === element);
  if (!box) throw new Error(`${element.props.testID} is not on show`);
  return box;
}

export const centerOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Whether all of a box's height is clear of the keyboard, and within whatever clips it. */
export function isInView(box) {
  const edges = [{ y: 0, height: keyboardTop() }, ...lineage(box).filter(clips)];
  return edges.every(({ y, height }) => box.y > y - 1 && box.y + box.height < y + height + 1);
}

export async function scrollTo(element) {
  const box = placeOf(element);
  const scroller = lineage(box).find(isScroller);
  if (!scroller || isInView(box)) return box;
  offsets.set(scroller.element, scroller.offset + centerOf(box).y - centerOf(scroller).y);
  await settle();
  return placeOf(element);
}

/** Taps whatever is at this spot. */
export async function tapAt(spot, pause = BETWEEN_TAPS_MS, touched = touchedAt(spot)) {
  const path = touched ? lineage(touched) : [];
  const event = { nativeEvent: { pageX: spot.x, pageY: spot.y } };
  act(() => path.forEach(({ props }) => props.onStartShouldSetResponderCapture?.(event)));
  const responder = path.find(({ props }) => props.onStartShouldSetResponder?.());
  const scroller = path.find(isScroller);
  if (touched?.type === 'TextInput') act(() => touched.owners.at(-1).focus());
  // Unless told otherwise, a scroller spends a tap on closing the keyboard.
  else if (phone.hasKeyboard && scroller && !scroller.props.keyboardShouldPersistTaps)
    act(() => phone.focused.blur());
  else if (responder?.props.onClick) fireEvent.press(responder.element);
  else act(() => void responder?.props.onResponderRelease?.(event));
  await settle(0);
  await settle(pause);
}

/** Scrolls to an element and taps its middle. Fails if a finger there would touch anything else. */
export async function press(element) {
  const box = await scrollTo(element);
  const touched = touchedAt(centerOf(box));
  if (!touched || !lineage(touched).some((around) => around.element === element))
    throw new Error(`A tap on ${nameOf(box)} reaches ${touched ? nameOf(touched) : 'nothing'}`);
  await tapAt(centerOf(box), BETWEEN_TAPS_MS, touched);
}
