import type { TextInput } from 'react-native';

// Not `selectTextOnFocus`: iOS ignores it on a tap, and Android applies it again at the field's
// next layout, which can fall between two digits.
export function selectText(field: TextInput, text: string): void {
  field.setSelection(0, text.length);
}
