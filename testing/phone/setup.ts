jest.mock('react-native-safe-area-context', () => {
  const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const { phone } = jest.requireActual('./device/phones');
  return Object.defineProperty({ ...mock }, 'initialWindowMetrics', {
    get: () => ({
      frame: { x: 0, y: 0, width: phone.width, height: phone.height },
      insets: { top: phone.top, right: 0, bottom: phone.bottom, left: 0 }
    })
  });
});

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
