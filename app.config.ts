import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const NAVY = '#16294A';
const APP_ID = process.env.APP_ID ?? 'uk.tapalong.app';

function readOrigins(): { apiOrigin: string; linkOrigin: string } {
  const API_ORIGIN = process.env.API_ORIGIN ?? '';
  const LINK_ORIGIN = process.env.LINK_ORIGIN ?? '';
  const invalidNames = Object.entries({ API_ORIGIN, LINK_ORIGIN })
    .filter(([, value]) => !/^https?:\/\/[^/\s]+\/?$/.test(value))
    .map(([name]) => name);
  if (invalidNames.length > 0) {
    throw new Error(
      `Set ${invalidNames.join(' and ')} to an origin such as https://tapalong.example`,
    );
  }
  return { apiOrigin: new URL(API_ORIGIN).origin, linkOrigin: new URL(LINK_ORIGIN).origin };
}

/** Without these, a font-size change recreates the Activity, which also breaks expo-speech. */
function withInPlaceFontChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges']?.split('|'));
    ['fontScale', 'density', 'fontWeightAdjustment', 'locale'].forEach((name) => changes.add(name));
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
}

const origins = readOrigins();
const linkHost = new URL(origins.linkOrigin).hostname;

export default withInPlaceFontChanges({
  name: 'Tapalong',
  slug: 'tapalong',
  scheme: 'tapalong',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Ask history must stay on the device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/g/' }],
      },
    ],
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: origins,
});
