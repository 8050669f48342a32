import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { shieldLastTap, TapShield } from './TapShield';

type Props = { name: string; onDismiss: () => void; children: ReactNode };

/** Shown for as long as it is mounted. Back, Escape and a tap outside dismiss it. */
export function Dialog({ name, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onDismiss}
    >
      <TapShield>
        <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onDismiss}
          />
          <View style={styles.sheet} onAccessibilityEscape={onDismiss}>
            <ScrollView>{children}</ScrollView>
          </View>
        </View>
      </TapShield>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // Seven days of 44 points must fit on a 320-point screen.
    paddingHorizontal: space.xs,
    backgroundColor: palette.scrim
  },
  sheet: {
    width: '100%',
    maxWidth: 8 * size.touch - space.lg,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    backgroundColor: palette.page
  }
}));
