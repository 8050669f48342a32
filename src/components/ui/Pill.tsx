import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Text } from './Text';

type Props = TextProps & { children: string; small?: boolean };

export function Pill({ children, small, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Text
      {...rest}
      variant={small ? 'captionStrong' : 'smallStrong'}
      tone='accentInk'
      style={[styles.pill, small && styles.small, style]}
    >
      {children}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexShrink: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    overflow: 'hidden',
    backgroundColor: palette.accentWash
  },
  small: { paddingHorizontal: space.sm, paddingVertical: space.xs / 2 }
}));
