import type { TextInputProps } from 'react-native';

/** Props for a field whose text is selected on focus, and whose Next keeps the keyboard open. */
export function typeOver(onFocus: () => void): TextInputProps {
  return { onFocus, selectTextOnFocus: true, submitBehavior: 'submit' };
}
