import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Field } from '../Field';
import { useLiveValue } from './following';
import type { NumberFieldProps } from './types';

/** Its number is selected on focus, and its Next keeps the keyboard open. */
export function NumberField({ text, fieldRef, onFocus, ...rest }: NumberFieldProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(fieldRef, () => field.current, []);
  const value = useLiveValue(text);
  return (
    <Field
      {...rest}
      ref={field}
      value={value}
      inputMode='numeric'
      enterKeyHint='next'
      submitBehavior='submit'
      selectTextOnFocus
      onFocus={() => {
        // iOS applies `selectTextOnFocus` when code moves the focus, but not when a tap does.
        field.current?.setSelection(0, value.length);
        onFocus();
      }}
    />
  );
}
