import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  useNavigationState,
  type ParamListBase,
  type TabNavigationState
} from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { ExamsScreen } from '../screens/ExamsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TestDetailScreen } from '../screens/TestDetailScreen';
import { size } from '../theme/tokens';
import { phoneBack } from './phoneBack';
import { TabBar } from './TabBar';
import { isTab, type RouteParams } from './types';

const Tab = createBottomTabNavigator<RouteParams>();

const OPTIONS = { headerShown: false };

type LayoutProps = { children: ReactElement };

/** A screen that is not on show is not mounted, so it costs nothing and opens fresh. */
function WhileFocused({ children }: LayoutProps): ReactNode {
  return useIsFocused() && children;
}

/** The last tab in the history, and the screens opened over it. */
function openScreens({
  history,
  routes
}: TabNavigationState<ParamListBase>): (string | undefined)[] {
  const names = history.map(({ key }) => routes.find((route) => route.key === key)?.name);
  return names.slice(names.findLastIndex(isTab));
}

/** Progress stays under a test that it opened, to keep its place in a long list. */
function KeptUnderTest({ children }: LayoutProps): ReactNode {
  const place = useNavigationState((state) => {
    const [tab, over] = openScreens(state as TabNavigationState<ParamListBase>);
    return tab === 'Progress' && (over ?? tab);
  });
  // The tab bar goes meanwhile, and a list that grew into its room would scroll back.
  const marginBottom = size.tabBar + useSafeAreaInsets().bottom;
  const isCovered = place === 'TestDetail';
  return (
    (place === 'Progress' || isCovered) && (
      <View style={[styles.screen, isCovered && [styles.covered, { marginBottom }]]}>
        {children}
      </View>
    )
  );
}

const whileFocused = ({ children }: LayoutProps): ReactElement => (
  <WhileFocused>{children}</WhileFocused>
);
const keptUnderTest = ({ children }: LayoutProps): ReactElement => (
  <KeptUnderTest>{children}</KeptUnderTest>
);
const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior='fullHistory'
      UNSTABLE_router={Platform.OS === 'web' ? undefined : phoneBack}
      screenOptions={OPTIONS}
      screenLayout={whileFocused}
      tabBar={tabBar}
    >
      <Tab.Screen name='Home' component={HomeScreen} />
      <Tab.Screen name='Exams' component={ExamsScreen} />
      <Tab.Screen name='Progress' component={ProgressScreen} layout={keptUnderTest} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
      <Tab.Screen name='Calculator' component={CalculatorScreen} />
      <Tab.Screen name='TestDetail' component={TestDetailScreen} />
      <Tab.Screen name='NotFound' component={NotFoundScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Out of a browser's tab order, but still laid out: a list that measures 0 high loses its place.
  covered: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} })
});
