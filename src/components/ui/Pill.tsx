import type { ReactNode } from 'react';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Text } from './Text';

type Props = { children: string; small?: boolean; testID?: string };

export function Pill({ children, small, testID }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Text
      testID={testID}
      variant={small ? 'captionStrong' : 'smallStrong'}
      tone='accentInk'
      style={[styles.pill, small && styles.small]}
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
