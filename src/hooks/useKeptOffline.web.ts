import { useEffect } from 'react';
import { useSavedTests } from '../store/savedTests';

// Browsers offer neither API at a plain-http address.
export function useKeptOffline(): void {
  useEffect(() => {
    if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');
  }, []);

  // Firefox asks the user, so wait until there is something to keep. A subscription, because
  // selecting from the store here would redraw the whole app on the first save.
  useEffect(
    () =>
      useSavedTests.subscribe(({ tests }, before) => {
        if (tests.length > 0 && before.tests.length === 0) void navigator.storage?.persist();
      }),
    []
  );
}
