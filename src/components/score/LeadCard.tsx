import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';

type Props = {
  isCompact?: boolean;
  testID?: string;
  onPress?: () => void;
  children: ReactNode;
};

export function LeadCard({ isCompact, testID, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const frame = { testID, children, style: [styles.card, isCompact && styles.compact] };
  return onPress ? (
    <Tappable {...frame} onPress={onPress} pressedStyle={styles.pressed} />
  ) : (
    <View {...frame} />
  );
}

/** A lead card whose foot runs from edge to edge. */
export function FootedCard({
  foot,
  children
}: {
  foot: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footed}>
      <View style={styles.aboveFoot}>{children}</View>
      {foot}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.lg,
    backgroundColor: palette.accent
  },
  compact: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corner.md },
  footed: { overflow: 'hidden', borderRadius: corner.lg, backgroundColor: palette.accent },
  aboveFoot: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  pressed: { backgroundColor: palette.accentDeep }
}));
