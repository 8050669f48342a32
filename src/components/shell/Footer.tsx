import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { themedStyles } from '../../theme/theming';
import { size, space } from '../../theme/tokens';
import { useToastPlace } from './toastPlace';

type Props = {
  isAboveTabs?: boolean;
  /** For a first child that brings its own margin. */
  isFlush?: boolean;
  children: ReactNode;
};

/** Pinned under a screen's scroller. The toast stays clear of it. */
export function Footer({ isAboveTabs, isFlush, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const inset = useKeyboardHeight() > 0 ? 0 : bottom;
  useEffect(() => () => useToastPlace.setState({ floor: undefined }), []);
  return (
    <View
      style={[
        styles.footer,
        isFlush && styles.flush,
        { paddingBottom: space.sm + (isAboveTabs ? 0 : inset) }
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        useToastPlace.setState({ floor: layout.height + (isAboveTabs ? size.tabBar + bottom : 0) })
      }
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel
  },
  flush: { paddingTop: 0 }
}));
