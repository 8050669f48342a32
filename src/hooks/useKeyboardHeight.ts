import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

// The moments at which KeyboardAvoidingView moves, so that the screen is laid out once.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** 0 while the keyboard is closed, and always in a browser, where the window's height leaves it out. */
export const useKeyboardHeight = create<number>((set) => {
  Keyboard.addListener(SHOW, ({ endCoordinates }) => set(endCoordinates.height));
  Keyboard.addListener(HIDE, () => set(0));
  return 0;
});
