// Replaces only the native modules behind links. Import it before the app.
let mockLaunchUrl: string | null = null;

export function setLaunchUrl(url: string) {
  mockLaunchUrl = url;
}

// React Native's preset would replace the whole Linking API.
jest.mock('react-native/Libraries/Linking/Linking', () =>
  jest.requireActual('react-native/Libraries/Linking/Linking'),
);
jest.mock('react-native/Libraries/Linking/NativeLinkingManager', () => ({
  addListener() {},
  removeListeners() {},
}));

// The router reads the launch URL from IntentAndroid on Android, and from ExpoLinking on iOS.
jest.mock('react-native/Libraries/Linking/NativeIntentAndroid', () => ({
  getInitialURL: async () => mockLaunchUrl,
}));
const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (moduleName: string) =>
  moduleName === 'ExpoLinking'
    ? { getLinkingURL: () => mockLaunchUrl }
    : requireNativeModule(moduleName);
