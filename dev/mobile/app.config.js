const createAppConfig = require('@drone-pilot/mobile/app.config');

// The identifiers differ so that a development build installs beside the store app.
module.exports = function createDevAppConfig(context) {
  const config = createAppConfig(context);
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};
