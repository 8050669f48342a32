import { hasUnsavedWork } from '../store/drafts';
import { useToast } from '../store/toast';

function wouldLoseSomething(): boolean {
  return Boolean(
    hasUnsavedWork() || useToast.getState().message || document.querySelector('[role=dialog]')
  );
}

/**
 * Keeps the web app for offline use, and looks for a new release on each return. The next start
 * runs it, and an app that is kept open restarts as it is left.
 */
export async function followReleases(): Promise<void> {
  const { serviceWorker } = navigator;
  // On a first visit the worker that takes over is this release's own.
  let hasWorker = serviceWorker.controller !== null;
  let isOutdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hasWorker;
    hasWorker = true;
  });
  document.addEventListener('visibilitychange', () => {
    // Offline, the look fails and the kept release stays.
    if (!document.hidden)
      serviceWorker.ready.then((registration) => registration.update()).catch(() => {});
    // Never when the worker changes: two servers that disagree would make that a loop.
    else if (isOutdated && !wouldLoseSomething()) location.reload();
  });
  await serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
}
