import { Appearance } from 'react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES, type Scheme } from './palettes';

/** Themes what the system draws: the window behind the app, and the keyboard. */
export function applyScheme(scheme: Scheme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
