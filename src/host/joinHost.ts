import { preventAutoHideAsync } from 'expo-splash-screen';

export { hide as announceReady } from 'expo-splash-screen';

/** Keeps the launch screen up until `announceReady`. */
export function joinHost(): void {
  void preventAutoHideAsync();
}
