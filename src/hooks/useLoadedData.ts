import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadAllData } from '../store/allData';

/** Loads stored data, and again on each return, in case a read failed or a browser tab slept. */
export function useLoadedData(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void loadAllData().then(() => setIsLoaded(true));
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void loadAllData();
    });
    return () => foreground.remove();
  }, []);
  return isLoaded;
}
