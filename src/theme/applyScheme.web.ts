import { PALETTES, type Scheme } from './palettes';
import './browser.css';

/** Themes what the browser draws: its toolbar, scroll bars and focus rings. */
export function applyScheme(scheme: Scheme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [name, color] of Object.entries(PALETTES[scheme]))
    style.setProperty(`--${name}`, color);
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', PALETTES[scheme].page);
}
