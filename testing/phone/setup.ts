import { TextInput } from 'react-native';

// A phone with a notch and a home bar.
jest.mock('react-native-safe-area-context', () => {
  const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  return { ...mock, initialWindowMetrics: { ...mock.initialWindowMetrics, insets } };
});

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

// The preset's field has no focus or selection.
Object.assign(TextInput.prototype, {
  focus() {
    if (this.isFocused()) return;
    globalThis.focusedField?.props.onBlur?.({});
    globalThis.focusedField = this;
    this.selection = undefined;
    this.props.onFocus?.({});
  },
  isFocused() {
    return globalThis.focusedField === this;
  },
  setSelection(start, end) {
    this.selection = [start, end];
  }
});
