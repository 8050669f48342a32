import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { hideToastIf, readingTime, useToast } from '../../store/toast';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { corner, fillsLine, size, space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { isScreenReaderOn } from '../ui/screenReader';
import { Tappable } from '../ui/Tappable';
import { useShieldLastTap } from '../ui/TapShield';
import { Text } from '../ui/Text';
import { useToastPlace } from './toastPlace';

/** Floats above the pinned footer or the tab bar. Touches pass through all but its button. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const message = useToast((state) => state.message ?? state.failedSave);
  const floor = useToastPlace((state) => message && state.floor);
  const { bottom } = useSafeAreaInsets();
  const hasKeyboard = useKeyboardHeight() > 0;
  const flexBasis = 3 * size.touch * useTextScale();
  const shieldLastTap = useShieldLastTap();
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(async () => {
      // Reaching a button by screen reader takes longer than any toast lasts.
      if (!message.offer || !(await isScreenReaderOn())) hideToastIf((shown) => shown === message);
    }, readingTime(message));
    return () => clearTimeout(timer);
  }, [message]);

  const clearance = floor ?? (hasKeyboard ? 0 : bottom + size.tabBar);
  const offer = message?.offer;
  return (
    <Announced
      words={`${message?.text ?? ''}${offer ? `. ${offer.title} button available` : ''}`}
      news={message?.id}
      style={[styles.layer, { bottom: clearance + space.sm }]}
    >
      {message && (
        <View
          key={message.id}
          testID='toast'
          style={[styles.toast, message.isError && styles.error]}
          onLayout={({ nativeEvent: { layout } }) =>
            useToastPlace.setState({ reach: { height: layout.height + space.md } })
          }
        >
          <View style={[styles.news, { flexBasis }]}>
            <Icon name={message.isError ? 'warning' : 'check'} color='page' />
            <Text variant='smallStrong' tone='page' style={styles.words}>
              {message.text}
            </Text>
          </View>
          {offer && (
            <Tappable
              testID='toast-offer'
              style={styles.offer}
              pressedStyle={styles.pressed}
              onPress={() => {
                hideToastIf(() => true);
                shieldLastTap();
                offer.accept();
              }}
            >
              <Text variant='smallStrong' tone='page' style={styles.underlined}>
                {offer.title}
              </Text>
            </Tappable>
          )}
        </View>
      )}
    </Announced>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: corner.md,
    backgroundColor: palette.ink,
    pointerEvents: 'box-none'
  },
  error: { backgroundColor: palette.danger },
  news: {
    ...fillsLine,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none'
  },
  words: { flex: 1, minWidth: 0 },
  offer: { paddingHorizontal: space.md, borderRadius: corner.md },
  pressed: { backgroundColor: palette.inkMuted },
  underlined: { textDecorationLine: 'underline' }
}));
