import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../theme/textScale';
import { useKeyboardHeight } from './useKeyboardHeight';

export type Room = {
  /** The score card is smaller and the plan starts collapsed. */
  isCompact: boolean;
  /** The plan and the goal join the scroll. */
  isTight: boolean;
  /** Only the score, its composite and Save stay pinned. */
  isMinimal: boolean;
  /** Only the score and its composite stay pinned. */
  isCramped: boolean;
  /** What stood side by side is stacked. */
  isNarrow: boolean;
  hasLargeText: boolean;
  textScale: number;
};

const COMPACT_HEIGHT = 700;
/** Below the shortest phone, above a tall one whose browser shows a keyboard. */
const TIGHT_HEIGHT = 540;
const MINIMAL_HEIGHT = 380;
/** Where the pinned parts would leave no row: a small or sideways phone with the keyboard open. */
const CRAMPED_HEIGHT = { fixed: 160, text: 100 };
/** Where the next-score sentence stops fitting on one line of the card. */
const NARROW_WIDTH = 290;
const LARGE_TEXT = 1.2;

/** How much of the Calculator can stay pinned, given the window, the keyboard and the text size. */
export function useRoom(): Room {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  const keyboardHeight = useKeyboardHeight();
  const free = height - keyboardHeight - top - bottom;
  const hasLargeText = textScale > LARGE_TEXT;
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isMinimal = isNarrow || free / textScale < MINIMAL_HEIGHT;
  const isTight = isMinimal || keyboardHeight > 0 || hasLargeText || height < TIGHT_HEIGHT;
  return {
    isCompact: isTight || height < COMPACT_HEIGHT,
    isTight,
    isMinimal,
    isCramped: free < CRAMPED_HEIGHT.fixed + CRAMPED_HEIGHT.text * textScale,
    isNarrow,
    hasLargeText,
    textScale
  };
}
