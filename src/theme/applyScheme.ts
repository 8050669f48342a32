import { Appearance, Platform } from 'react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES, type Scheme } from './palettes';

/** Themes what the system draws: the window behind the app, the keyboard and Android's buttons. */
export function applyScheme(scheme: Scheme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(PALETTES[scheme].page);
  if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
}
