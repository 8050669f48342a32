import { existsSync } from 'node:fs';
import { aptInstall, hasApt, isDebian, run } from './apt.mjs';
import { chromiumPath } from './chromium.mjs';

if (!existsSync(chromiumPath())) {
  if (isDebian) aptInstall(['chromium']);
  else run(`npx playwright install --no-shell ${hasApt ? '--with-deps ' : ''}chromium`);
}
