import { phone } from './phones';

const emsByWord = new Map();

function emsOf(word, { fontWeight = '400', fontVariant = [] }) {
  const key = `${fontWeight} ${fontVariant} ${word}`;
  if (!emsByWord.has(key)) {
    const font = globalThis.Inter[fontWeight];
    const { advanceWidth } = font.layout(word, { tnum: fontVariant.includes('tabular-nums') });
    emsByWord.set(key, advanceWidth / font.unitsPerEm);
  }
  return emsByWord.get(key);
}

/** Wraps a box's words at spaces and dashes. A word wider than `room` is reported, not broken. */
export function wrap({ words, style, props }, room) {
  const scale = Math.min(phone.fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const widthOf = (text) =>
    emsOf(text, style) * style.fontSize * scale + (style.letterSpacing ?? 0) * text.length;
  const lines = [];
  const shown = style.textTransform === 'uppercase' ? words.toUpperCase() : words;
  for (const paragraph of shown.split('\n')) {
    let [pen, ink] = [0, 0];
    for (const word of paragraph.split(/(?<=[ –-])/)) {
      if (pen > 0 && pen + widthOf(word.trimEnd()) > room) {
        lines.push(ink);
        pen = 0;
      }
      ink = pen + widthOf(word.trimEnd());
      pen += widthOf(word);
    }
    lines.push(ink);
  }
  return {
    lines,
    lineHeight: (style.lineHeight ?? 1.21 * style.fontSize) * scale,
    isSplit: lines.some((width) => width > room)
  };
}
