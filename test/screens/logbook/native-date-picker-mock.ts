// jest-expo's mock of the ExpoUI native module lacks a function that the Android picker calls.
// Import this file before expo-router, which also loads that module.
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
