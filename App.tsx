import { useEffect, type ReactNode } from 'react';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from './src/components/shell/Column';
import { Themed } from './src/components/shell/Themed';
import { Toast } from './src/components/shell/Toast';
import { TapShield } from './src/components/ui/TapShield';
import { useKeptOffline } from './src/hooks/useKeptOffline';
import { useLoadedData } from './src/hooks/useLoadedData';
import { Navigation } from './src/navigation/Navigation';
import { FONT_FILES } from './src/theme/fonts';

void preventAutoHideAsync();

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasData = useLoadedData();
  useKeptOffline();

  // Drawing sooner would flash the empty Home, or the wrong theme.
  const isReady = hasData && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>
        <TapShield>
          <Column>
            <Navigation />
            <Toast />
          </Column>
        </TapShield>
      </Themed>
    </SafeAreaProvider>
  );
}
