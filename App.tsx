import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from './src/components/shell/Column';
import { Themed } from './src/components/shell/Themed';
import { Toast } from './src/components/shell/Toast';
import { listenForBack } from './src/components/ui/holdBack';
import { TapGuard } from './src/components/ui/TapShield';
import { useLoadedData } from './src/hooks/useLoadedData';
import { announceReady, joinHost } from './src/host/joinHost';
import { Navigation } from './src/navigation/Navigation';

joinHost();
listenForBack();

export function App(): ReactNode {
  // Drawing sooner would flash the empty Home, or the wrong theme.
  const isReady = useLoadedData();
  useEffect(() => {
    if (isReady) announceReady();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>
        <TapGuard>
          <Column>
            <Navigation />
            <Toast />
          </Column>
        </TapGuard>
      </Themed>
    </SafeAreaProvider>
  );
}
