import type { MouseEvent, ReactNode } from 'react';
import { Field } from './Field';
import type { NumberFieldProps } from './NumberField';
import { selectText } from './selectText.web';

// A click places the caret after the focus event, and in WebKit after the click event too.
// React Native's types have no mouse.
const KEEP_SELECTED = {
  onMouseUp: (event: MouseEvent) => event.preventDefault(),
  onClick: ({ currentTarget }: MouseEvent<HTMLInputElement>) => selectText(currentTarget)
};

export function NumberField({ onFocus, ...rest }: NumberFieldProps): ReactNode {
  return (
    <Field
      inputMode='numeric'
      enterKeyHint='next'
      blurOnSubmit={false}
      {...KEEP_SELECTED}
      {...rest}
      onFocus={({ currentTarget }) => {
        if (currentTarget instanceof HTMLInputElement) selectText(currentTarget);
        onFocus();
      }}
    />
  );
}
