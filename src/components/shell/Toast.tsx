import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoom } from '../../hooks/useRoom';
import { hideToastLater, useToast } from '../../store/toast';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Floats just above Save or the tab bar, and lets every touch through. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const message = useToast((state) => state.message);
  const { bottom } = useSafeAreaInsets();
  const { hasKeyboard, fontScale } = useRoom();
  useEffect(() => (message ? hideToastLater(message) : undefined), [message]);

  const clearance = (hasKeyboard ? 0 : bottom) + size.touch * Math.max(1, fontScale) + space.xl;
  return (
    <Announced
      words={message?.text ?? ''}
      news={message?.id}
      style={[styles.layer, { bottom: clearance }]}
    >
      {message && (
        <View
          key={message.id}
          testID='toast'
          style={[styles.toast, message.isError && styles.error]}
        >
          <Icon name={message.isError ? 'warning' : 'check'} color='page' />
          <Text variant='smallStrong' tone='page' style={styles.words}>
            {message.text}
          </Text>
        </View>
      )}
    </Announced>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.ink
  },
  error: { backgroundColor: palette.danger },
  words: { flex: 1, minWidth: 0 }
}));
