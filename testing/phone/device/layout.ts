import { StyleSheet } from 'react-native';
import { screen } from '@testing-library/react-native';
import { phone } from './phones';
import { wrap } from './text';

const { Yoga } = globalThis;
const config = Yoga.Config.create();
// React Native keeps all of Yoga's legacy rules, which is where phones and browsers part.
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

/** Styles whose values are Yoga's constants: the setter, and the constants' prefix. */
const KEYWORDS = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  alignContent: ['setAlignContent', 'ALIGN'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
  display: ['setDisplay', 'DISPLAY']
};
const LENGTH = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;
const EDGED = /^(margin|padding|border(?=.*Width))(Top|Right|Bottom|Left|Horizontal|Vertical)?/;

const setter = (name) => `set${name[0].toUpperCase()}${name.slice(1)}`;
const constant = (prefix, name = 'all') =>
  Yoga[`${prefix}_${name.toUpperCase().replace('-', '_')}`];

function applyStyle(node, name, value) {
  const [, family, edge] = EDGED.exec(name) ?? [];
  const gap = /^(row|column)?gap$/i.exec(name);
  if (name in KEYWORDS) node[KEYWORDS[name][0]](constant(KEYWORDS[name][1], value));
  else if (LENGTH.test(name)) node[setter(name)](value);
  else if (family) node[setter(family)](constant('EDGE', edge), value);
  else if (gap) node.setGap(constant('GUTTER', gap[1]), value);
  else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(constant('EDGE', name), value);
}

export const isScroller = ({ type }) => type === 'RCTScrollView';

/** What the real component adds, and its stand-in leaves out. */
function builtInStyle(element, parent) {
  const { width, height } = phone;
  if (element.type === 'Modal') return { position: 'absolute', width, height };
  if (isScroller(element)) return { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
  return isScroller(parent) && parent.props.contentContainerStyle;
}

function measureText(box, width, mode) {
  const room = mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width;
  const { lines, lineHeight } = wrap(box, box.type === 'Text' ? room + 0.01 : Infinity);
  return {
    width: Math.min(room, Math.ceil(Math.max(...lines))),
    height: box.words || box.type !== 'Text' ? lines.length * lineHeight : 0
  };
}

/** Adds a box for each native view under `element`. A ref to it holds one of its `owners`. */
function addBoxes(element, parent, owners) {
  const { type, props, children } = element;
  if (typeof type !== 'string')
    return children.forEach((child) => addBoxes(child, parent, [...owners, element.instance]));

  const style = StyleSheet.flatten([builtInStyle(element, parent), props.style]);
  const node = Yoga.Node.create(config);
  const box = { element, owners, type, props, style, node, parent, children: [] };
  for (const [name, value] of Object.entries(style))
    if (value !== undefined) applyStyle(node, name, value);
  parent.node.insertChild(node, parent.children.push(box) - 1);
  if (type === 'Text' || type === 'TextInput') {
    box.words = type === 'Text' ? children.join('') : props.value || props.placeholder || '';
    node.setMeasureFunc((width, mode) => measureText(box, width, mode));
  } else if (type !== 'RNSVGSvgView') children.forEach((child) => addBoxes(child, box, []));
}

/** How far each scroller has been asked to scroll, by element. */
export const offsets = new WeakMap();

function place(box, left, top) {
  const { left: x, top: y, width, height } = box.node.getComputedLayout();
  const inset = (edge) => box.node.getComputedPadding(edge) + box.node.getComputedBorder(edge);
  Object.assign(box, box.type === 'Modal' ? { x: 0, y: 0 } : { x: left + x, y: top + y }, {
    width,
    height,
    layout: { x, y, width, height },
    inset: { x: inset(Yoga.EDGE_LEFT), y: inset(Yoga.EDGE_TOP) },
    room: width - inset(Yoga.EDGE_LEFT) - inset(Yoga.EDGE_RIGHT),
    offset: 0
  });
  if (isScroller(box)) {
    const furthest = box.children[0].node.getComputedHeight() - height;
    box.offset = Math.max(0, Math.min(furthest, offsets.get(box.element) ?? 0));
    offsets.set(box.element, box.offset);
  }
  return [box, ...box.children.flatMap((child) => place(child, box.x, box.y - box.offset))];
}

/** Every native view as a box with its place on the screen, in drawing order, the window first. */
export function layOut() {
  const root = { node: Yoga.Node.create(config), props: {}, style: {}, children: [], owners: [] };
  addBoxes(screen.UNSAFE_root, root, []);
  root.node.calculateLayout(phone.width, phone.height);
  const boxes = place(root, 0, 0);
  root.node.freeRecursive();
  return boxes;
}

/** A box and those around it, as far as its window. */
export const lineage = (box) =>
  box.parent && box.type !== 'Modal' ? [box, ...lineage(box.parent)] : [box];

/** The boxes that can be seen: those of the top window, outside any screen that is covered. */
export function boxesOnShow() {
  const boxes = layOut();
  const window = boxes.findLast(({ type }) => type === 'Modal') ?? boxes[0];
  const isHidden = ({ style, props }) =>
    style.display === 'none' || style.opacity === 0 || props.activityState === 0;
  return boxes.filter((box) => lineage(box).at(-1) === window && !lineage(box).some(isHidden));
}
