const BAND_COLOR = '#0B3640';
const APP_IDENTIFIER = 'com.dronepilotchecklist.app';

/** Google returns to the iOS app through a URL scheme that is the reversed iOS client ID. */
function getGoogleSignInPlugins(iosClientId) {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Drone Pilot Checklist',
  slug: 'drone-pilot-checklist',
  scheme: 'dronepilot',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: APP_IDENTIFIER },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BAND_COLOR,
    },
  },
  web: { output: 'single', favicon: require.resolve('./assets/icon.png') },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/logo.png'), imageWidth: 160, backgroundColor: BAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ...getGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
};
