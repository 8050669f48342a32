import type { ExpoConfig } from 'expo/config';

// The palette's page and accent colours. Expo cannot import TypeScript from here.
const PAGE = { light: '#FFFFFF', dark: '#0F1218' };
const ACCENT = '#1F6FEB';

const APP_ID = 'app.scorepredictor';

// Only a development build needs the network, to reach Metro.
const isDevelopmentBuild = process.env.DEVELOPMENT_BUILD === '1';

const INTER = [
  { weight: 400, name: '400Regular' },
  { weight: 600, name: '600SemiBold' },
  { weight: 700, name: '700Bold' }
].map(({ weight, name }) => ({
  weight,
  path: `./node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`
}));

const config: ExpoConfig = {
  name: 'Score Predictor',
  slug: 'score-predictor',
  description: 'An offline score predictor and practice tracker for AP® exams.',
  version: '1.2.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: []
    }
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png'
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : ['INTERNET']),
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE'
    ].map((name) => `android.permission.${name}`)
  },
  web: { output: 'single' },
  experiments: { baseUrl: process.env.BASE_PATH },
  plugins: [
    // An app built with Xcode 27 is stopped at launch unless it adopts scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-font',
      {
        ios: { fonts: INTER.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] }
      }
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: PAGE.dark }
      }
    ]
  ]
};

export default config;
