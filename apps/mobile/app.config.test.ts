import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';

function introspectConfig(variables = {}) {
  const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://app.example.com',
      GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
      ...variables,
    },
  });
  return JSON.parse(configJson);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

it('fails an iOS build that lacks GOOGLE_IOS_CLIENT_ID', () => {
  expect(() => introspectConfig({ EAS_BUILD_PLATFORM: 'ios', GOOGLE_IOS_CLIENT_ID: '' })).toThrow(
    'ios build requires GOOGLE_IOS_CLIENT_ID',
  );
});

it('has iOS usage descriptions for foreground location and the linked motion API only', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('airspace and weather'),
    NSMotionUsageDescription: expect.stringContaining('does not read'),
  });
});

it('requests only the Android permissions that the app uses', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

it.each(['dronepilot', 'com.googleusercontent.apps.123'])(
  'registers the iOS URL scheme %s',
  (scheme) => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      scheme,
    );
  },
);

it('associates the host of the server for invite links', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:app.example.com',
  ]);
});

it('adopts the scene life cycle, which iOS 27 requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: expect.any(String) }],
  });
});

it('embeds the iOS client ID from which the URL scheme is derived', () => {
  expect(config.extra.googleIosClientId).toBe('123.apps.googleusercontent.com');
});
