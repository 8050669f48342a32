import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { PracticeTest } from '../data/types';
import { useSavedTests } from '../store/savedTests';

/** The saved tests, held still while the screen is hidden so that a save does not redraw it. */
export function useShownTests(): readonly PracticeTest[] {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(() => useSavedTests.getState().tests);
  const shown = useSavedTests(({ tests }) => (isFocused ? tests : held));
  if (shown !== held) setHeld(shown);
  return shown;
}
