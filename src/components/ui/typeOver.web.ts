import type { TextInputProps } from 'react-native';

function selectText({ target }: { target: unknown }): void {
  if (target instanceof HTMLInputElement) target.select();
}

// `selectTextOnFocus` selects after a timeout here, which swallows a fast typist's first digit.
export function typeOver(onFocus: () => void): TextInputProps & { onClick: typeof selectText } {
  return {
    onFocus: (event) => {
      selectText(event);
      onFocus();
    },
    // A tap places the caret after the focus event.
    onClick: selectText,
    blurOnSubmit: false
  };
}
