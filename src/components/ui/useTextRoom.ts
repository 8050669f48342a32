import { useTextScale } from '../../theme/textScale';
import { typeScale } from '../../theme/tokens';
import { useColumnWidth } from '../../theme/useColumnWidth';

/** The mean width of a character of our sentences in Inter, as a share of the type size. */
const CHARACTER = 0.52;

type Text = { words: string; type?: keyof typeof typeScale; beside?: string };

/**
 * Reckons the height of words in the column, less its margins, so that room can be kept for the
 * longest and nothing moves under a dragging finger. Measuring them would draw the screen twice.
 */
export function useTextRoom(margins: number): (text: Text) => number {
  const scale = useTextScale();
  const width = useColumnWidth() - margins;
  return ({ words, type = 'sm', beside = '' }) => {
    const { fontSize, lineHeight } = typeScale[type];
    const perLine = Math.max(1, Math.floor(width / (CHARACTER * fontSize * scale)) - beside.length);
    const lines = words.match(new RegExp(`.{1,${perLine}}( |$)|.{${perLine}}`, 'g')) ?? [];
    return Math.ceil(lines.length * lineHeight * scale);
  };
}
