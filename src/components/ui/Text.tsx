import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { typeface } from '../../theme/fonts';
import { MAX_TEXT_SCALE } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { typeScale } from '../../theme/tokens';

type TextVariant = keyof typeof variants;
type Tone = keyof ReturnType<typeof useTones>;

type Props = Omit<TextProps, 'children'> & {
  /**
   * One string, which React writes as the element's whole text. A page translator replaces text
   * nodes, and React would then update or remove ones that are gone.
   */
  children: string;
  ref?: Ref<PlainText>;
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit one width, so that a changing number does not wobble. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  style,
  ...rest
}: Props): ReactNode {
  const tones = useTones();
  return (
    <PlainText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[variants[variant], tones[tone], tabular && styles.tabular, style]}
    />
  );
}

const variants = StyleSheet.create({
  caption: { ...typeScale.xs, ...typeface.regular },
  captionStrong: { ...typeScale.xs, ...typeface.semibold },
  eyebrow: {
    ...typeScale.xs,
    ...typeface.semibold,
    letterSpacing: 0.8,
    textTransform: 'uppercase'
  },
  small: { ...typeScale.sm, ...typeface.regular },
  smallStrong: { ...typeScale.sm, ...typeface.semibold },
  body: { ...typeScale.md, ...typeface.regular },
  strong: { ...typeScale.md, ...typeface.semibold },
  figure: { ...typeScale.lg, ...typeface.semibold },
  title: { ...typeScale.lg, ...typeface.bold },
  display: { ...typeScale.xl, ...typeface.bold },
  score: { ...typeScale.score, ...typeface.bold }
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] }
});

const useTones = themedStyles((palette) => ({
  ink: { color: palette.ink },
  inkMuted: { color: palette.inkMuted },
  accentInk: { color: palette.accentInk },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
  page: { color: palette.page }
}));
