import { chromium } from '@playwright/test';
import which from 'which';

/** The Chromium on PATH, or else Playwright's own. */
export function chromiumPath() {
  const onPath = which.sync('chromium', { nothrow: true });
  return onPath ?? chromium.executablePath();
}

export function launchOptions(extraArgs = []) {
  return {
    executablePath: chromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      ...extraArgs
    ]
  };
}
