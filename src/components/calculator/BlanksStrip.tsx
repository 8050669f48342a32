import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { blanksSwitchText, blanksText } from '../../lib/draft/draftWording';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { corner, size, space, typeScale } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = {
  /** Standing by itself, and not as the foot of the score card. */
  isLoose?: boolean;
  isStacked?: boolean;
};

/** Says how blank sections count, and switches between the two ways. */
export function BlanksStrip({ isLoose, isStacked }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const words = useDraft(blanksText);
  const offer = useDraft(blanksSwitchText);
  // Room for two lines and the button, so that no row moves as they come and go.
  const lines = 2 * typeScale.sm.lineHeight * useTextScale();
  const button = Math.max(size.smallTouch, lines / 2);
  const minHeight = Math.ceil(lines + (isStacked ? button + space.md : space.xs / 2));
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
          onPress={() => store.setState(({ skipsBlanks }) => ({ skipsBlanks: !skipsBlanks }))}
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
