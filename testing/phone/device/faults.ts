import { centerOf, clips, isInView, nameOf, touchedAt } from './finger';
import { boxesOnShow, isScroller, layOut, lineage } from './layout';
import { isAndroid, phone } from './phones';
import { wrap } from './text';

const isControl = ({ type, props }) =>
  type === 'TextInput' || type === 'RNCSlider' || (props.accessible && props.onClick);
const scrollerOf = (box) => lineage(box).find(isScroller);
/** What scrolls together, or floats together, can collide. */
const layerOf = (box) =>
  lineage(box).find((around) => isScroller(around) || around.props.testID === 'toast');

function leastSize({ type, props }) {
  if (type === 'RNCSlider' && !isAndroid) return 40;
  // Each of these has another way.
  return /^(value-|out-of-|skip-blanks)/.test(props.testID) ? 32 : 44;
}

function* placeFaults(box) {
  const frames = lineage(box).filter(
    (around) => !around.parent || clips(around) || isControl(around)
  );
  if (frames.some(({ x, width }) => box.x < x - 1 || box.x + box.width > x + width + 1))
    yield 'off the side';
  if (scrollerOf(box)) return;
  if (!isInView(box)) yield 'out of view';
  if (box.y < phone.top - 1 || box.y + box.height > phone.height - phone.bottom + 1)
    yield 'outside the safe area';
}

function* controlFaults(box, shown) {
  if (Math.min(box.width, box.height) < leastSize(box) - 0.5) yield 'too small';
  if (box.owners.includes(phone.focused) && !isInView(box)) yield 'focused but hidden';
  if (!isInView(box)) return;
  for (let y = box.y + 2; y < box.y + box.height - 1; y += 8) {
    const touched = touchedAt({ x: centerOf(box).x, y }, shown);
    if (touched && layerOf(touched) === layerOf(box) && !lineage(touched).includes(box))
      yield `covered by ${nameOf(touched)}`;
  }
}

const setOf = (box) => wrap(box, box.room + 0.5);

function* textFaults(box) {
  const { lines, lineHeight, isSplit } = setOf(box);
  if (isSplit) yield 'a word is split';
  const frames = [box, ...lineage(box).filter(isControl)];
  const bottom = box.y + box.inset.y + lines.length * lineHeight;
  if (frames.some(({ y, height }) => bottom > y + height + 1)) yield 'text is cut';
}

/** Where a text's lines put ink. */
function inkOf(box) {
  const { lines, lineHeight } = setOf(box);
  const share = { center: 0.5, right: 1 }[box.style.textAlign] ?? 0;
  return lines.map((width, line) => ({
    box,
    x: box.x + box.inset.x + share * (box.room - width),
    y: box.y + box.inset.y + (line + 0.2) * lineHeight,
    width,
    height: 0.6 * lineHeight
  }));
}

function* overlaps(areas) {
  for (const [index, a] of areas.entries())
    for (const b of areas.slice(index + 1)) {
      const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
      const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
      if (across > 1 && down > 1 && layerOf(a.box) === layerOf(b.box))
        yield `${nameOf(a.box)}: overlaps ${nameOf(b.box)}`;
    }
}

/** All that is wrong with the screen as it stands. */
export function layoutFaults() {
  const shown = boxesOnShow();
  const controls = shown.filter(isControl);
  const texts = shown.filter(({ type, words }) => type === 'Text' && words.trim());
  const numbers = controls.filter(({ props }) => props.inputMode === 'numeric');
  const each = (boxes, faultsOf) =>
    boxes.flatMap((box) => [...faultsOf(box, shown)].map((fault) => `${nameOf(box)}: ${fault}`));
  const faults = [
    ...each([...controls, ...texts], placeFaults),
    ...each(controls, controlFaults),
    ...each([...texts, ...numbers], textFaults),
    ...each(shown.filter(isScroller), ({ height }) => (height < 60 ? ['no room to scroll'] : [])),
    ...overlaps(controls.map((box) => ({ ...box, box }))),
    ...overlaps(texts.flatMap(inkOf)),
    // Removing both at once can freeze iOS.
    ...(layOut().filter(({ type }) => type === 'Modal').length > 1 ? ['stacked dialogs'] : [])
  ];
  return [...new Set(faults)];
}
