import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// jest-expo's mock of the ExpoUI native module lacks a function that the Android picker calls.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule(moduleName: string) {
      const nativeModule = expo.requireNativeModule(moduleName);
      if (moduleName === 'ExpoUI') nativeModule.getMaterialColors = () => ({});
      return nativeModule;
    },
  };
});

// TurboModuleRegistry falls back to NativeModules, so MapLibre's own components run in tests.
Object.assign(NativeModules, {
  MLRNCameraModule: { setStop: jest.fn(async () => {}) },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNMapViewModule: { getViewState: jest.fn() },
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});
