import { Platform } from 'react-native';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

function face(name: keyof typeof FONT_FILES): { fontFamily: string } {
  // A browser would draw scripts that Inter lacks in a serif.
  return { fontFamily: Platform.select({ web: `${name}, system-ui, sans-serif`, default: name }) };
}

export const typeface = {
  regular: face('Inter_400Regular'),
  semibold: face('Inter_600SemiBold'),
  bold: face('Inter_700Bold')
};
