import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: import.meta.dirname,
  encoding: 'utf8',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://app.example.com',
    GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
  },
});
const { ios, android } = JSON.parse(configJson)._internal.modResults;

it('asks for foreground location only on iOS', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(usageDescriptions).toEqual([
    ['NSLocationWhenInUseUsageDescription', expect.stringContaining('airspace and weather')],
  ]);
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
