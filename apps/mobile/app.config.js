const path = require('node:path');
const { withInfoPlist } = require('expo/config-plugins');
const privacyManifest = require('./privacy-manifest.json');

const BAND_COLOR = '#0B3640';
const APP_IDENTIFIER = 'com.dronepilotchecklist.app';
const LOCATION_PERMISSION_TEXT =
  'Your location is used to show the airspace and weather where you fly.';

/** expo-location links Core Motion, so App Store Connect rejects a build without this (ITMS-90683). */
const MOTION_PERMISSION_TEXT =
  'This app does not read your motion activity. Its location library includes that ability.';

/** Libraries and Expo's template request these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** Without these, a build succeeds and the app then crashes at launch or at sign-in. */
const REQUIRED_VARIABLES_BY_PLATFORM = {
  android: ['EXPO_PUBLIC_API_URL'],
  ios: ['EXPO_PUBLIC_API_URL', 'GOOGLE_IOS_CLIENT_ID'],
};

const { EAS_BUILD_PLATFORM, EXPO_PUBLIC_API_URL, GOOGLE_IOS_CLIENT_ID } = process.env;

function assertBuildVariables(platform) {
  const missingNames = REQUIRED_VARIABLES_BY_PLATFORM[platform].filter(
    (name) => !process.env[name],
  );
  if (missingNames.length > 0)
    throw new Error(
      `${platform} build requires ${missingNames.join(', ')}; see docs/deployment.md`,
    );
}

/** Invite links point at the server, so its host opens in the app. */
const linkHosts = EXPO_PUBLIC_API_URL ? [new URL(EXPO_PUBLIC_API_URL).hostname] : [];

/** Google returns to the iOS app through a URL scheme that is the reversed iOS client ID. */
function getGoogleSignInPlugins() {
  if (!GOOGLE_IOS_CLIENT_ID) return [];
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Expo applies the plugin of expo-dev-client to every project in the workspace, linked or not. */
function removeDevLauncherPermission(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = function createAppConfig({ projectRoot }) {
  // The dev project uses this configuration too, and Expo resolves assets from the project root.
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  const isProductionProject = projectRoot === __dirname;
  if (isProductionProject && EAS_BUILD_PLATFORM) assertBuildVariables(EAS_BUILD_PLATFORM);
  return {
    name: 'Drone Pilot Checklist',
    slug: 'drone-pilot-checklist',
    scheme: 'dronepilot',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: APP_IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/invite' }],
      })),
    },
    web: { output: 'single', favicon: getAssetPath('icon.png') },
    extra: { googleIosClientId: GOOGLE_IOS_CLIENT_ID },
    plugins: [
      'expo-router',
      '@maplibre/maplibre-react-native',
      // A build from Xcode 27 does not launch on iOS 27 without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: getAssetPath('logo.png'), imageWidth: 120, backgroundColor: BAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_PERMISSION_TEXT,
        },
      ],
      ...getGoogleSignInPlugins(),
      ...(isProductionProject ? [removeDevLauncherPermission] : []),
    ],
  };
};
