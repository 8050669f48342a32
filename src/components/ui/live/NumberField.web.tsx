import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Field } from '../Field';
import { follow } from './following';
import type { NumberFieldProps } from './types';

export function NumberField({
  text,
  fieldRef,
  onFocus,
  onChangeText,
  ...rest
}: NumberFieldProps): ReactNode {
  const field = useRef<TextInput & HTMLInputElement>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(fieldRef, () => field.current, []);

  const show = (value: string): void => {
    if (field.current && field.current.value !== value) field.current.value = value;
  };
  useLayoutEffect(() => follow(text, show));

  // `selectTextOnFocus` waits for a timeout, which swallows a fast typist's first digit.
  const select = (): void => field.current?.select();
  // A tap places the caret after the focus event. React Native's types have no click.
  const selectOnTap = { onClick: select };

  return (
    <Field
      {...rest}
      {...selectOnTap}
      ref={field}
      inputMode='numeric'
      enterKeyHint='next'
      blurOnSubmit={false}
      onFocus={() => {
        select();
        onFocus();
      }}
      onChangeText={(typed) => {
        onChangeText?.(typed);
        // Typing 9 over a maximum of 7 leaves the text unchanged, but not the element.
        show(text.get());
      }}
    />
  );
}
