const { testEnvironment } = require('jest-expo/jest-preset');

const WEIGHTS = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };

/** Hands tests Yoga and Inter. Both libraries are ES modules, which Jest's sandbox cannot load. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    const { openSync } = await import('fontkit');
    this.global.Yoga = (await import('yoga-layout')).default;
    this.global.Inter = Object.fromEntries(
      Object.entries(WEIGHTS).map(([weight, name]) => [
        weight,
        openSync(require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`))
      ])
    );
  }
};
