import { hasUnsavedWork } from '../store/drafts';
import { useToast } from '../store/toast';

const CHECK_MS = 500;

function reloadWhenNothingIsLost(): void {
  const isBusy =
    hasUnsavedWork() || useToast.getState().message || document.querySelector('[role=dialog]');
  if (isBusy) setTimeout(reloadWhenNothingIsLost, CHECK_MS);
  else location.reload();
}

/** Keeps the web app for offline use, looks for a new release on each return, and takes it. */
export async function followReleases(): Promise<void> {
  const { serviceWorker } = navigator;
  // On a first visit the worker that takes over is this release's own.
  let hasWorker = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasWorker) reloadWhenNothingIsLost();
    hasWorker = true;
  });
  await serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
  document.addEventListener('visibilitychange', () => {
    // Offline, the look fails and the kept release stays.
    if (!document.hidden)
      serviceWorker.ready.then((registration) => registration.update()).catch(() => {});
  });
}
