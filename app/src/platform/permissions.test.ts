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
  return readdirSync(modules)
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

test('the app asks for photos, and for no camera, microphone, video, audio or location', () => {
  const config = generated();
  const asked = Platform.OS === 'ios' ? Object.keys(config.ios.infoPlist) : askedOnAndroid(config);
  expect(asked).toContain(
    Platform.OS === 'ios'
      ? 'NSPhotoLibraryUsageDescription'
      : 'android.permission.READ_MEDIA_IMAGES',
  );
  expect(asked.filter((name) => /camera|microphone|video|audio|location/i.test(name))).toEqual([]);
}, 300_000);
