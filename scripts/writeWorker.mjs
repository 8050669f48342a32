import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps a build for offline use. Returns how many files it keeps. */
export async function writeWorker(folder) {
  // Workbox keeps whatever the host answers. With a hash, a half-uploaded release fails to install.
  const withHash = (entry) => {
    const file = readFileSync(`${folder}/${entry.url}`);
    const integrity = `sha256-${createHash('sha256').update(file).digest('base64')}`;
    // As the revision too, so that no unchecked copy from an earlier worker is taken over.
    return { ...entry, integrity, revision: integrity };
  };
  const { count, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'manifest.json', '**/*.{js,css,woff2,png,ico}'],
    manifestTransforms: [(entries) => ({ manifest: entries.map(withHash) })],
    swDest: `${folder}/sw.js`,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // A waiting worker would never reach someone who only reloads one tab.
    skipWaiting: true,
    importScripts: ['keep-last-release.js'],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\//,
        handler: 'CacheFirst',
        options: { cacheName: 'score-predictor-last-release' }
      }
    ],
    cleanupOutdatedCaches: true
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return count;
}
