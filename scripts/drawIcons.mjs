import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const BLUE = '#1F6FEB';

// Three rising bars over a slider, on a 100-unit square.
const MARK = `<g fill="#fff">
  <rect x="23" y="43" width="14" height="14" rx="4" />
  <rect x="43" y="32" width="14" height="25" rx="4" />
  <rect x="63" y="21" width="14" height="36" rx="4" />
  <rect x="23" y="69" width="54" height="4" rx="2" />
  <circle cx="62" cy="71" r="8" />
</g>`;

const square = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${BLUE}" />${MARK}`;
// Android crops an adaptive icon to as little as its middle 61%.
const withinSafeZone = `<g transform="translate(16 16) scale(0.68)">${MARK}</g>`;

const ICONS = [
  { path: 'assets/icon.png', side: 1024, art: square(0) },
  { path: 'assets/adaptive-icon.png', side: 1024, art: withinSafeZone },
  { path: 'assets/splash-icon.png', side: 512, art: square(22) },
  { path: 'public/icon-192.png', side: 192, art: square(0) },
  { path: 'public/icon-512.png', side: 512, art: square(0) }
];

const browser = await chromium.launch(launchOptions());
for (const { path, side, art } of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
