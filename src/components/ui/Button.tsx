import type { ReactNode } from 'react';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theming';
import { corner, size, space, typeScale } from '../../theme/tokens';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export const NOTE_HEIGHT = typeScale.xs.fontSize + 1;

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  soft: 'accentInk',
  plain: 'accentInk',
  danger: 'danger',
  disabled: 'inkMuted'
} as const;

type Props = Omit<TappableProps, 'children'> & {
  title: string;
  look?: Exclude<keyof typeof TONES, 'disabled'>;
  icon?: IconName;
  isSmall?: boolean;
  /** Small print under the title. */
  note?: string;
};

export function Button({
  title,
  look = 'primary',
  icon,
  isSmall,
  note,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const shown = rest.disabled ? 'disabled' : look;
  return (
    <Tappable
      {...rest}
      style={[styles.button, styles[shown], Boolean(note) && styles.noted, style]}
      pressedStyle={[
        look === 'primary' ? styles.deepened : styles.tinted,
        !isMotionReduced && styles.shrunk
      ]}
    >
      {icon && <Icon name={icon} color={TONES[shown]} />}
      <Text variant={isSmall ? 'smallStrong' : 'strong'} tone={TONES[shown]} style={styles.caption}>
        {title}
      </Text>
      {note ? (
        <Text variant='caption' tone={TONES[shown]} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md
  },
  primary: { backgroundColor: palette.accent },
  secondary: { borderWidth: 1, borderColor: palette.outline },
  soft: { backgroundColor: palette.accentWash, borderWidth: 1, borderColor: palette.accent },
  plain: { minHeight: size.touch },
  danger: { backgroundColor: palette.dangerWash, borderWidth: 1, borderColor: palette.danger },
  disabled: { backgroundColor: palette.hairline },
  deepened: { backgroundColor: palette.accentDeep },
  tinted: { backgroundColor: palette.hairline },
  shrunk: { transform: [{ scale: 0.97 }] },
  noted: { flexDirection: 'column', gap: 0 },
  note: { lineHeight: NOTE_HEIGHT, textAlign: 'center' },
  caption: { flexShrink: 1, textAlign: 'center' }
}));
