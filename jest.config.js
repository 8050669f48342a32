const standIns = {
  '^@react-native-async-storage/async-storage$': '<rootDir>/testing/memoryStorage.ts',
  // Its randomUUID is native. Node has a function of the same name.
  '^expo-crypto$': '<rootDir>/testing/nodeCrypto.ts'
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/testing/phone/*.test.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } }
    ]
  },
  testEnvironment: '<rootDir>/testing/phone/device/environment.js',
  setupFiles: ['<rootDir>/testing/phone/setup.ts'],
  moduleNameMapper: {
    ...standIns,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js'
  }
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,testing}/**/*.test.ts'],
      testEnvironment: '<rootDir>/testing/zonedEnvironment.js',
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFiles: ['<rootDir>/testing/seed.ts'],
      moduleNameMapper: standIns
    },
    phone('ios'),
    phone('android')
  ]
};
