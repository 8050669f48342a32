import type { ReactNode } from 'react';
import { Field } from '../Field';
import { useLiveValue } from './following';
import type { NumberFieldProps } from './types';

/** Its number is selected on focus, and its Next keeps the keyboard open. */
export function NumberField({ text, fieldRef, ...rest }: NumberFieldProps): ReactNode {
  return (
    <Field
      {...rest}
      ref={fieldRef}
      value={useLiveValue(text)}
      inputMode='numeric'
      enterKeyHint='next'
      selectTextOnFocus
      submitBehavior='submit'
    />
  );
}
