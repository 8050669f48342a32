import { useEffect, useRef, type ReactNode } from 'react';
import type { GestureResponderEvent, PointerEvent } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const HOLD_MS = 400;
const REPEAT_MS = 90;

type Props = {
  icon: 'minus' | 'plus';
  name: string;
  testID: string;
  onStep: (isHeld: boolean) => void;
};

/** Steps once on a tap, and again and again while held and not left. A scroll does neither. */
export function Stepper({ icon, name, testID, onStep }: Props): ReactNode {
  const styles = useStyles();
  const repeater = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(repeater.current), []);

  const stopRepeating = (): void => clearInterval(repeater.current);
  const heldAt = useRef({ x: 0, y: 0 });
  // In a browser a press outlasts the finger's or the mouse's leaving.
  const stopIfLeft = ({ nativeEvent: { pageX, pageY } }: PointerEvent): void => {
    const { x, y } = heldAt.current;
    if (Math.max(Math.abs(pageX - x), Math.abs(pageY - y)) > size.touch / 2) stopRepeating();
  };
  const startRepeating = ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void => {
    heldAt.current = { x, y };
    stopRepeating();
    onStep(false);
    repeater.current = setInterval(() => onStep(true), REPEAT_MS);
  };

  return (
    <Tappable
      testID={testID}
      aria-label={name}
      delayLongPress={HOLD_MS}
      onPress={() => onStep(false)}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
      onPointerMove={stopIfLeft}
      onPointerLeave={stopRepeating}
      pressRetentionOffset={0}
      style={styles.target}
    >
      <Icon name={icon} color='accentInk' />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    alignItems: 'center',
    // The key looks smaller than its target.
    borderWidth: space.xs - 1,
    borderColor: palette.page,
    borderRadius: corner.md,
    backgroundColor: palette.well,
    userSelect: 'none'
  }
}));
