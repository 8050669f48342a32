import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle
} from 'react-native';
import { themedStyles } from '../../theme/theming';
import { size } from '../../theme/tokens';

export type TappableProps = Omit<PressableProps, 'style'> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** In place of the usual tint. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** For one of several choices. */
  isSelected?: boolean;
};

/** Every button is one of these: large enough for a thumb, and visibly pressed. */
export function Tappable({ style, pressedStyle, isSelected, ...rest }: TappableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role='button'
      // Browsers read the first and phones the second.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  pressed: { backgroundColor: palette.hairline }
}));
