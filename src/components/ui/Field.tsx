import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { typeface } from '../../theme/fonts';
import { MAX_TEXT_SCALE } from '../../theme/textScale';
import { themedStyles, usePalette } from '../../theme/theming';
import { corner, size, space, typeScale } from '../../theme/tokens';

type Props = TextInputProps & { ref?: Ref<TextInput>; 'aria-label': string };

export function Field({ style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      autoComplete='off'
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={usePalette().inkMuted}
      {...rest}
      style={[styles.field, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...typeface.regular,
    fontSize: typeScale.md.fontSize,
    color: palette.ink,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.sm
  }
}));
