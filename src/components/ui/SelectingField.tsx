import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { Field } from './Field';
import { selectText } from './selectText';

export type SelectingFieldProps = Omit<TextInputProps, 'onFocus'> & {
  ref: Ref<TextInput>;
  'aria-label': string;
  /** False leaves the caret where a tap puts it. */
  selects?: boolean;
  onFocus: () => void;
};

/** Its text is selected on focus, so that typing replaces it. Its Enter keeps the keyboard open. */
export function SelectingField({
  ref,
  selects = true,
  onFocus,
  ...rest
}: SelectingFieldProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);
  return (
    <Field
      submitBehavior='submit'
      {...rest}
      ref={field}
      onFocus={() => {
        if (selects && field.current) selectText(field.current, rest.value ?? '');
        onFocus();
      }}
    />
  );
}
