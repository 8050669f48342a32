import { useWindowDimensions } from 'react-native';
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
  fontScale: number;
};

const COMPACT_HEIGHT = 700;
/** Below the shortest phone, above a tall one whose browser shows a keyboard. */
const TIGHT_HEIGHT = 540;
const MINIMAL_HEIGHT = 380;
/** A phone on its side with the keyboard open, where the pinned parts would leave no row. */
const CRAMPED_HEIGHT = 260;
/** Where the next-score sentence stops fitting on one line of the card. */
const NARROW_WIDTH = 290;
const LARGE_TEXT = 1.2;

/** How much of the Calculator can stay pinned, given the window, the keyboard and the text size. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const hasLargeText = fontScale > LARGE_TEXT;
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const isMinimal = isNarrow || (height - keyboardHeight) / fontScale < MINIMAL_HEIGHT;
  const isTight = isMinimal || keyboardHeight > 0 || hasLargeText || height < TIGHT_HEIGHT;
  return {
    isCompact: isTight || height < COMPACT_HEIGHT,
    isTight,
    isMinimal,
    isCramped: height - keyboardHeight < CRAMPED_HEIGHT,
    isNarrow,
    hasLargeText,
    fontScale
  };
}

/** How much to enlarge text that is drawn in SVG, which ignores the system's text size. */
export function useDrawnTextScale(): number {
  return Math.min(2, useWindowDimensions().fontScale);
}
