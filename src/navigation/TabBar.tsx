import { memo, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { useForgetLastTap } from '../components/ui/TapShield';
import { Text } from '../components/ui/Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { themedStyles } from '../theme/theming';
import { size, space } from '../theme/tokens';
import { isTab, TABS } from './types';

const TAB_ICONS = { Home: 'house', Exams: 'list', Progress: 'trend', Settings: 'gear' } as const;
/** Below this, as on a zoomed page, four labels do not fit and the icons stand alone. */
const LABELLED_WIDTH = 240;
/** VoiceOver has no tab role. */
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  name: (typeof TABS)[number];
  isShown: boolean;
};

const TabButton = memo(function TabButton({ name, isShown, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const forgetLastTap = useForgetLastTap();
  const tone = isShown ? 'accentInk' : 'inkMuted';
  return (
    <Tappable
      role={ROLE}
      aria-label={name}
      aria-selected={isShown}
      onPress={() => {
        forgetLastTap();
        navigation.navigate(name);
      }}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={tone} />
      {width >= LABELLED_WIDTH && (
        <Text variant='captionStrong' tone={tone} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
      )}
    </Tappable>
  );
});

/** In place of the library's bar, which draws every icon twice and a button for every route. */
export function TabBar({ state, navigation, insets: { bottom } }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const hasKeyboard = useKeyboardHeight() > 0;
  const shown = state.routes[state.index]?.name;
  if (hasKeyboard || !isTab(shown)) return null;
  return (
    <View
      role='tablist'
      style={[styles.bar, { height: size.tabBar + bottom, paddingBottom: bottom }]}
    >
      {TABS.map((name) => (
        <TabButton key={name} name={name} isShown={name === shown} navigation={navigation} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  tab: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs }
}));
