import { useContext, useMemo, useState, type ReactNode } from 'react';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useShieldLastTap } from '../components/ui/TapShield';
import { CrashScreen } from '../screens/CrashScreen';
import { PALETTES, type Scheme } from '../theme/palettes';
import { SchemeContext } from '../theme/theming';
import { LINKS } from './links';
import { Tabs } from './Tabs';

const AT_HOME = { routes: [{ name: 'Home' }] };
/** The page keeps the app's name as its title. */
const PAGE_TITLE = { enabled: false };

function themeFor(scheme: Scheme): Theme {
  const { accent, page, ink, hairline, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accent,
      background: page,
      card: page,
      text: ink,
      border: hairline,
      notification: danger
    }
  };
}

export function Navigation(): ReactNode {
  const scheme = useContext(SchemeContext);
  const theme = useMemo(() => themeFor(scheme), [scheme]);
  const shieldLastTap = useShieldLastTap();
  // After a crash, following the link again would reopen the screen that crashed.
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => setHasCrashed(true)}>
      <NavigationContainer
        linking={LINKS}
        onStateChange={shieldLastTap}
        theme={theme}
        documentTitle={PAGE_TITLE}
        initialState={hasCrashed ? AT_HOME : undefined}
      >
        <Tabs />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
