import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { BLANKS_INVITATION, blanksSwitchText, blanksText } from '../../lib/draft/draftWording';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { useShieldLastTap } from '../ui/TapShield';
import { Text } from '../ui/Text';
import { useTextRoom } from '../ui/useTextRoom';

const LONGEST = { words: '7 blank rows count as 0', offer: 'Skip them → 3 or 4' };

type Props = {
  /** Standing by itself, and not as the foot of the score card. */
  isLoose?: boolean;
  isStacked?: boolean;
};

/** Says how blank sections count, and switches between the two ways. */
export function BlanksStrip({ isLoose, isStacked }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const shieldLastTap = useShieldLastTap();
  const words = useDraft(blanksText);
  const offer = useDraft(blanksSwitchText);
  const roomFor = useTextRoom(2 * space.xxl);
  const offerRoom = Math.max(size.smallTouch, roomFor({ words: LONGEST.offer }));
  const minHeight = isStacked
    ? Math.max(roomFor(LONGEST) + offerRoom, roomFor({ words: BLANKS_INVITATION })) + space.md
    : 2 * roomFor(LONGEST) + space.xs / 2;
  return (
    <View
      testID='blanks'
      style={[styles.strip, isLoose && styles.loose, isStacked && styles.stacked, { minHeight }]}
    >
      <Text variant='small' tone='onAccent' style={!isStacked && styles.words}>
        {words}
      </Text>
      {offer ? (
        <Tappable
          testID='skip-blanks'
          style={styles.offer}
          onPress={() => {
            shieldLastTap();
            store.setState(({ skipsBlanks }) => ({ skipsBlanks: !skipsBlanks }));
          }}
          pressedStyle={styles.pressed}
        >
          <Text variant='smallStrong' style={styles.offerWords}>
            {offer}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: palette.accentDeep
  },
  loose: { marginBottom: space.xs, borderRadius: corner.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', justifyContent: 'center' },
  words: { flex: 1 },
  offer: {
    minHeight: size.smallTouch,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    backgroundColor: palette.onAccent
  },
  offerWords: { color: palette.accentDeep },
  pressed: { opacity: 0.85 }
}));
