import { useEffect } from 'react';
import { useSavedTests } from '../store/savedTests';

// Browsers offer neither API at a plain-http address.
export function useKeptOffline(): void {
  useEffect(() => {
    if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');
  }, []);

  // Firefox asks the user, so wait until there is something to keep.
  const hasTests = useSavedTests(({ tests }) => tests.length > 0);
  useEffect(() => {
    if (hasTests) void navigator.storage?.persist();
  }, [hasTests]);
}
