import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

export type Room = {
  /** The score card is smaller and the plan starts collapsed. */
  isCompact: boolean;
  /** The plan and the goal join the scroll. */
  isTight: boolean;
  /** Only the score, its composite and Save stay pinned. */
  isMinimal: boolean;
  /** What stood side by side is stacked. */
  isNarrow: boolean;
  hasKeyboard: boolean;
  fontScale: number;
};

const COMPACT_HEIGHT = 700;
/** Below the shortest phone, above a tall one whose browser shows a keyboard. */
const TIGHT_HEIGHT = 540;
const MINIMAL_HEIGHT = 380;
/** Where the next-score sentence stops fitting on one line of the card. */
const NARROW_WIDTH = 290;
const LARGE_TEXT = 1.2;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height)
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0))
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** How much of the Calculator can stay pinned, given the window, the keyboard and the text size. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const hasKeyboard = keyboardHeight > 0;
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const isMinimal = isNarrow || (height - keyboardHeight) / fontScale < MINIMAL_HEIGHT;
  const isTight = isMinimal || hasKeyboard || fontScale > LARGE_TEXT || height < TIGHT_HEIGHT;
  return {
    isCompact: isTight || height < COMPACT_HEIGHT,
    isTight,
    isMinimal,
    isNarrow,
    hasKeyboard,
    fontScale
  };
}
