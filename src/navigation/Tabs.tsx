import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { ExamsScreen } from '../screens/ExamsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TestDetailScreen } from '../screens/TestDetailScreen';
import { typeface } from '../theme/fonts';
import { ICONS, type IconName } from '../theme/icons';
import { usePalette } from '../theme/theming';
import { size, space, typeScale } from '../theme/tokens';
import type { RouteParams } from './types';

const Tab = createBottomTabNavigator<RouteParams>();

const BAR_HEIGHT = 60;
/** Below this, as on a zoomed page, four labels do not fit and the icons stand alone. */
const LABELLED_WIDTH = 240;

function tabWith(icon: IconName, name: string): BottomTabNavigationOptions {
  const Glyph = ICONS[icon];
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ color }) => <Glyph aria-hidden size={size.icon + space.xs / 2} color={color} />
  };
}

function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** A screen that is not on show is not mounted, so it costs nothing and opens fresh. */
function unmountedWhenHidden({ children }: { children: ReactElement }): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}

export function Tabs(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tab.Navigator
      backBehavior='fullHistory'
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accentInk,
        tabBarInactiveTintColor: palette.inkMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarShowLabel: width >= LABELLED_WIDTH,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.tabName,
        tabBarStyle: [styles.tabs, { height: BAR_HEIGHT + bottom }]
      }}
    >
      <Tab.Group screenLayout={unmountedWhenHidden}>
        <Tab.Screen name='Home' component={HomeScreen} options={tabWith('house', 'Home')} />
        <Tab.Screen name='Exams' component={ExamsScreen} options={tabWith('list', 'Exams')} />
      </Tab.Group>
      {/* Stays mounted, to keep its place in a long list while one of its tests is open. */}
      <Tab.Screen
        name='Progress'
        component={ProgressScreen}
        options={tabWith('trend', 'Progress')}
        listeners={({ navigation }) => ({
          // The tab opens on the most recently tested exam, not on the last one shown.
          tabPress: (event) => {
            event.preventDefault();
            navigation.navigate('Progress', {});
          }
        })}
      />
      <Tab.Screen
        name='Settings'
        component={SettingsScreen}
        options={tabWith('gear', 'Settings')}
        layout={unmountedWhenHidden}
      />
      <Tab.Group
        screenLayout={unmountedWhenHidden}
        screenOptions={{
          tabBarButton: () => null,
          tabBarItemStyle: styles.gone,
          tabBarStyle: styles.gone
        }}
      >
        <Tab.Screen name='Calculator' component={CalculatorScreen} />
        <Tab.Screen name='TestDetail' component={TestDetailScreen} />
        <Tab.Screen name='NotFound' component={NotFoundScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: space.xs, elevation: 0 },
  tabName: { ...typeface.semibold, ...typeScale.xs },
  gone: { display: 'none' }
});
