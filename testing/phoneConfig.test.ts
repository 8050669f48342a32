import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PALETTES } from '../src/theme/palettes';

// The native projects are generated in a copy, because prebuild also rewrites package.json.
const project = mkdtempSync(join(tmpdir(), 'score-predictor-'));
const read = (path) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

function prebuild(options = '', env = {}) {
  execSync(`npm run expo -- prebuild --no-install --clean ${options}`, {
    cwd: project,
    env: { ...process.env, CI: '1', ...env },
    stdio: 'pipe'
  });
}

function permissions() {
  const tags = read('android/app/src/main/AndroidManifest.xml').match(/<uses-permission[^>]*>/g);
  const names = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  return { granted: names(false), removed: names(true) };
}

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  prebuild();
});

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks for no permission, removes INTERNET from its libraries, and has no backup', () => {
  expect(permissions()).toEqual({ granted: [], removed: expect.arrayContaining(['INTERNET']) });
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('iOS declares no tracking and no collected data, and asks for nothing', () => {
  const manifest = read('ios/ScorePredictor/PrivacyInfo.xcprivacy');
  expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(read('ios/ScorePredictor/Info.plist')).not.toContain('UsageDescription');
});

test("the app has its name, its package's version and the palette's launch colours", () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  const resources = 'android/app/src/main/res';
  expect(read(`${resources}/values/strings.xml`)).toContain('"app_name">Score Predictor<');
  expect(read('ios/ScorePredictor/Info.plist')).toContain(
    `<key>CFBundleShortVersionString</key><string>${version}<`
  );
  expect(read(`${resources}/values/colors.xml`)).toContain(
    `"splashscreen_background">${PALETTES.light.page}<`
  );
  expect(read(`${resources}/values-night/colors.xml`)).toContain(
    `"splashscreen_background">${PALETTES.dark.page}<`
  );
});

test('a development build keeps INTERNET, to reach Metro', () => {
  prebuild('--platform android', { DEVELOPMENT_BUILD: '1' });
  expect(permissions().granted).toEqual(['INTERNET']);
});
