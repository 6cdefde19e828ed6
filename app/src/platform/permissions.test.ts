/** The manifest and plist as Expo generates them, with what each native module adds at build time. */

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';

function generated() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(output.toString())._internal.modResults;
}

function modulePermissions() {
  const modules = dirname(dirname(require.resolve('expo/package.json')));
  const inScope = (scope) => readdirSync(join(modules, scope)).map((name) => join(scope, name));
  return readdirSync(modules)
    .flatMap((name) => (name.startsWith('@') ? inScope(name) : name))
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function askedOnAndroid({ android }) {
  const listed = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = new Set([...modulePermissions(), ...listed.map((each) => each['android:name'])]);
  for (const each of listed)
    if (each['tools:node'] === 'remove') names.delete(each['android:name']);
  return [...names];
}

const expected = Platform.select({
  ios: ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'],
  android: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
  ].map((name) => `android.permission.${name}`),
});

const askedOnIos = ({ ios }) =>
  Object.keys(ios.infoPlist).filter((key) => /UsageDescription$/.test(key));

test('the app asks to read photos and use the network, and for nothing else but haptics', () => {
  const asked = Platform.select({ ios: askedOnIos, android: askedOnAndroid })(generated());
  expect(asked.sort()).toEqual(expected);
}, 300_000);
