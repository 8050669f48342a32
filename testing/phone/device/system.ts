import { DeviceEventEmitter, Keyboard, ScrollView, TextInput, View } from 'react-native';
import { act } from '@testing-library/react-native';
import { isScroller, layOut, offsets } from './layout';
import { isAndroid, keyboardTop, phone } from './phones';

// What the presets' stand-ins leave out: measuring, scrolling, focus and the keyboard.

const boxOf = (owner, boxes = layOut()) => boxes.find(({ owners }) => owners.includes(owner));

function measureLayout(container, report) {
  const boxes = layOut();
  const [own, outer] = [boxOf(this, boxes), boxOf(container, boxes)];
  report(own.x - outer.x, own.y - outer.y, own.width, own.height);
}

function moveFocus(field) {
  const { focused } = phone;
  if (focused === field) return;
  phone.focused = field;
  phone.wantsKeyboard = field !== undefined;
  phone.selection = undefined;
  focused?.props.onBlur?.({});
  field?.props.onFocus?.({});
}

Object.assign(View.prototype, { measureLayout });
Object.assign(TextInput.prototype, {
  measureLayout,
  focus() {
    moveFocus(this);
  },
  blur() {
    if (this.isFocused()) moveFocus(undefined);
  },
  isFocused() {
    return phone.focused === this;
  },
  setSelection: (...ends) => (phone.selection = ends)
});
ScrollView.prototype.scrollTo = function ({ y }) {
  offsets.set(boxOf(this).element, y);
};
Keyboard.dismiss = () => moveFocus(undefined);

function moveKeyboard() {
  phone.hasKeyboard = phone.wantsKeyboard;
  // Android leaves its navigation bar out of the height.
  const height = phone.hasKeyboard ? phone.keyboard - (isAndroid ? phone.bottom : 0) : 0;
  for (const moment of isAndroid ? ['Did'] : ['Will', 'Did'])
    DeviceEventEmitter.emit(`keyboard${moment}${phone.hasKeyboard ? 'Show' : 'Hide'}`, {
      endCoordinates: { height, screenY: keyboardTop() }
    });
}

const lastSent = new WeakMap();

/** A call of the box's handler, unless it has none or has had this very event. */
function news({ element, props }, handler, nativeEvent) {
  const sent = lastSent.get(element) ?? {};
  if (!props[handler] || sent[handler] === JSON.stringify(nativeEvent)) return [];
  lastSent.set(element, { ...sent, [handler]: JSON.stringify(nativeEvent) });
  return [() => props[handler]({ nativeEvent, timeStamp: 0, persist() {} })];
}

function dueEvents() {
  const boxes = layOut();
  if (phone.focused && !boxOf(phone.focused, boxes))
    Object.assign(phone, { focused: undefined, wantsKeyboard: false });
  return [
    ...boxes.flatMap((box) => news(box, 'onLayout', { layout: box.layout })),
    ...boxes.filter(isScroller).flatMap((box) =>
      news(box, 'onScroll', {
        contentOffset: { x: 0, y: box.offset },
        contentSize: box.children[0].layout,
        layoutMeasurement: box.layout
      })
    ),
    ...(phone.wantsKeyboard === phone.hasKeyboard ? [] : [moveKeyboard])
  ];
}

/** Lets time pass, and sends the app its layout, scroll and keyboard events until none is due. */
export async function settle(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 20; round += 1) {
    const events = dueEvents();
    if (events.length === 0) return;
    await act(async () => events.forEach((send) => send()));
  }
  throw new Error('The layout never comes to rest');
}
