import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** In points. `top` and `bottom` are the safe area's insets. */
export const PHONES = isAndroid
  ? {
      small: { width: 360, height: 640, top: 24, bottom: 48, keyboard: 310 },
      large: { width: 412, height: 915, top: 40, bottom: 24, keyboard: 330 }
    }
  : {
      small: { width: 320, height: 568, top: 20, bottom: 0, keyboard: 260 },
      large: { width: 393, height: 852, top: 59, bottom: 34, keyboard: 336 }
    };

export const AT_REST = {
  ...PHONES.large,
  fontScale: 1,
  hasKeyboard: false,
  wantsKeyboard: false,
  focused: undefined
};

/** The phone in hand. */
export const phone = { ...AT_REST };

export const keyboardTop = () => phone.height - (phone.hasKeyboard ? phone.keyboard : 0);
