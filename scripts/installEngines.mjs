import which from 'which';
import { aptInstall, isDebian } from './apt.mjs';

/** Debian's package for each program. */
const PACKAGES = {
  'firefox-esr': 'firefox-esr',
  WebKitWebDriver: 'webkit2gtk-driver',
  'xvfb-run': 'xvfb',
  xauth: 'xauth'
};

const missing = Object.keys(PACKAGES).filter((program) => !which.sync(program, { nothrow: true }));
if (missing.length > 0) {
  if (!isDebian)
    throw new Error(`These tests use Debian's browsers. Not found: ${missing.join(', ')}.`);
  aptInstall(missing.map((program) => PACKAGES[program]));
}
