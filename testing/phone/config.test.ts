import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PALETTES } from '../../src/theme/palettes';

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

test('iOS adopts scenes, without which a build by Xcode 27 is stopped at launch', () => {
  expect(read('ios/ScorePredictor/Info.plist')).toMatch(
    /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName</s
  );
});

test('both builds carry Inter in its three weights', () => {
  for (const [weight, name] of [
    [400, 'Regular'],
    [600, 'SemiBold'],
    [700, 'Bold']
  ]) {
    expect(read('ios/ScorePredictor/Info.plist')).toContain(`<string>Inter_${weight}${name}.ttf<`);
    expect(read('android/app/src/main/res/font/xml_inter.xml')).toContain(`fontWeight="${weight}"`);
  }
  expect(read('android/app/src/main/java/app/scorepredictor/MainApplication.kt')).toContain(
    '"Inter", R.font.xml_inter'
  );
});

test('a development build keeps INTERNET, to reach Metro', () => {
  prebuild('--platform android', { DEVELOPMENT_BUILD: '1' });
  expect(permissions().granted).toEqual(['INTERNET']);
});

test('a later change of APP_ID reaches the project that the phone commands build', () => {
  const { scripts } = JSON.parse(read('package.json'));
  writeFileSync(
    join(project, 'app.config.ts'),
    read('app.config.ts').replace('app.scorepredictor', 'org.example.mine')
  );
  for (const platform of ['android', 'ios']) {
    // All but the compiling, which needs the platform's SDK.
    const [generate, compile] = scripts[platform].split(' && ');
    expect(compile).toContain(`run:${platform}`);
    execSync(`${generate} --no-install`, {
      cwd: project,
      env: { ...process.env, CI: '1' },
      stdio: 'pipe'
    });
  }
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.example.mine'");
  expect(read('ios/ScorePredictor.xcodeproj/project.pbxproj')).toContain('org.example.mine');
});
