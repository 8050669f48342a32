import { copyFile } from 'node:fs/promises';
import { generateSW } from 'workbox-build';

const { count, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
  // The default skips node_modules, which is where the fonts are exported.
  globIgnores: [],
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
  cleanupOutdatedCaches: true
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

// Many static hosts serve this for an unknown path, which makes deep links work on a first visit.
await copyFile('dist/index.html', 'dist/404.html');
console.log(`The service worker keeps ${count} files for offline use.`);
