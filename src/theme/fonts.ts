import { Platform } from 'react-native';

// Phones have Inter built in (app.config.ts), and browsers a Latin cut of it (scripts/cutFonts.mjs).
// A browser would draw other scripts in a serif.
const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });

export const typeface = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' }
} as const;
