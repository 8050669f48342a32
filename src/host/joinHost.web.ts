import { loadAllData } from '../store/allData';
import { useSavedTests } from '../store/savedTests';
import { fitAboveKeyboard } from './fitAboveKeyboard';
import { followReleases } from './followReleases';

// A browser withholds these services at a plain-http address, and refuses them where storage is
// blocked. The app works without them.
const ignore = (): void => {};

export function joinHost(): void {
  fitAboveKeyboard();
  // Another window has saved.
  addEventListener('storage', () => void loadAllData());
  // Firefox asks the user, so wait until there is something to keep.
  useSavedTests.subscribe(({ tests }, before) => {
    if (tests.length > 0 && before.tests.length === 0) navigator.storage?.persist().catch(ignore);
  });
}

/** The offline copy is fetched only now, so that it does not slow the first visit. */
export function announceReady(): void {
  if (!__DEV__) followReleases().catch(ignore);
}
