import type { MouseEvent, ReactNode } from 'react';
import { Field } from './Field';
import type { SelectingFieldProps } from './SelectingField';
import { selectText } from './selectText.web';

// A click places the caret after the focus event, and in WebKit after the click event too.
// React Native's types have no mouse.
const KEEP_SELECTED = {
  onMouseUp: (event: MouseEvent) => event.preventDefault(),
  onClick: ({ currentTarget }: MouseEvent<HTMLInputElement>) => selectText(currentTarget)
};

export function SelectingField({
  selects = true,
  onFocus,
  ...rest
}: SelectingFieldProps): ReactNode {
  return (
    <Field
      blurOnSubmit={false}
      {...(selects && KEEP_SELECTED)}
      {...rest}
      onFocus={({ currentTarget }) => {
        if (selects && currentTarget instanceof HTMLInputElement) selectText(currentTarget);
        onFocus();
      }}
    />
  );
}
