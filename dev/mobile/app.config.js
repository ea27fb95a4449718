const productionConfig = require('@drone-pilot/mobile/app.config');

// The identifiers differ so that a development build installs beside the store app.
module.exports = {
  ...productionConfig,
  name: `${productionConfig.name} Dev`,
  ios: {
    ...productionConfig.ios,
    bundleIdentifier: `${productionConfig.ios.bundleIdentifier}.dev`,
  },
  android: { ...productionConfig.android, package: `${productionConfig.android.package}.dev` },
};
