import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, type TextInput, type TextInputProps } from 'react-native';
import { Field } from './Field';
import { selectText } from './selectText';

export type NumberFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  ref: Ref<TextInput>;
  'aria-label': string;
  value: string;
  onFocus: () => void;
  onBlur: () => void;
};

/** Its number is selected on focus, and its Next keeps the keyboard open. */
export function NumberField({ ref, onFocus, onBlur, ...rest }: NumberFieldProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);
  const [isFocused, setIsFocused] = useState(false);
  return (
    // On Android a right-aligned field keeps a scroll that starts on it, and opens the keyboard.
    // So touches reach it only once a tap on this view has given it the focus.
    <Pressable
      accessible={false}
      pointerEvents={Platform.OS === 'android' && !isFocused ? 'box-only' : 'box-none'}
      onPress={() => field.current?.focus()}
    >
      <Field
        inputMode='numeric'
        enterKeyHint='next'
        submitBehavior='submit'
        {...rest}
        ref={field}
        onFocus={() => {
          if (field.current) selectText(field.current, rest.value);
          setIsFocused(true);
          onFocus();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
      />
    </Pressable>
  );
}
