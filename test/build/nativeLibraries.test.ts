import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { introspectConfig, runAutolinking } from './runExpo';

const appPermissions = introspectConfig().manifest['uses-permission'];
const blockedNames = getPermissionNames(appPermissions.filter(isBlocked));

function isBlocked(permission) {
  return permission.$['tools:node'] === 'remove';
}

function getPermissionNames(permissions = []) {
  return permissions.map((permission) => permission.$['android:name']);
}

/** Covers React Native and each autolinked library, but not their Maven dependencies. */
function listLibraryManifestPaths() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'android');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function readPermissionNames(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return [
    ...getPermissionNames(manifest['uses-permission']),
    ...getPermissionNames(manifest['uses-permission-sdk-23']),
  ];
}

test("the app's Android manifest requests only internet access", () => {
  const names = getPermissionNames(appPermissions.filter((permission) => !isBlocked(permission)));

  expect(names).toEqual(['android.permission.INTERNET']);
});

test("netinfo's Wi-Fi permission is removed", () => {
  expect(blockedNames).toContain('android.permission.ACCESS_WIFI_STATE');
});

test('Android libraries add only network and notification permissions', async () => {
  const declaredNames = await Promise.all(listLibraryManifestPaths().map(readPermissionNames));

  const mergedNames = declaredNames.flat().filter((name) => !blockedNames.includes(name));

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE', // netinfo and expo-image detect reconnection.
      'android.permission.POST_NOTIFICATIONS', // The step notification.
      'android.permission.WAKE_LOCK', // WorkManager, which react-native-notify-kit links.
    ]),
  );
});

test.each([
  { platform: 'android', isLinked: true },
  { platform: 'ios', isLinked: false },
])('react-native-notify-kit has isLinked=$isLinked on $platform', ({ platform, isLinked }) => {
  const { dependencies } = runAutolinking('react-native-config', platform);

  expect('react-native-notify-kit' in dependencies).toBe(isLinked);
});
