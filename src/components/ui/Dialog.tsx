import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { holdBack } from './holdBack';
import { TapShield, useShieldLastTap } from './TapShield';

type Props = {
  name: string;
  onDismiss: () => void;
  onShow?: () => void;
  /** Fills the height, so that no row moves when another appears. */
  isTall?: boolean;
  children: ReactNode;
};

/** Shown for as long as it is mounted. Back, Escape and a tap outside dismiss it. */
export function DialogFrame({ name, onDismiss, onShow, isTall, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const shieldLastTap = useShieldLastTap();
  useEffect(() => {
    Keyboard.dismiss();
    shieldLastTap();
    return shieldLastTap;
  }, [shieldLastTap]);
  const dismiss = useEffectEvent(onDismiss);
  useLayoutEffect(() => holdBack(dismiss), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <TapShield>
        <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onDismiss}
          />
          <View
            style={[
              styles.sheet,
              isTall && styles.tall,
              { marginTop: top + space.xs, marginBottom: bottom + space.xs }
            ]}
            onAccessibilityEscape={onDismiss}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </TapShield>
    </Modal>
  );
}

/** A frame whose whole content scrolls. */
export function Dialog({ children, ...frame }: Props): ReactNode {
  return (
    <DialogFrame {...frame}>
      <ScrollView>{children}</ScrollView>
    </DialogFrame>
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
  tall: { flex: 1 },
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
