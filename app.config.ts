import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { parse } from 'yaml';

import { version } from './package.json';

/** The server's importer validates this file, content/apps.yaml. */
interface TargetAppsFile {
  apps: { androidPackage?: string; iosUrl?: string }[];
}

const NAVY = '#16294A';
const APP_ID = process.env.APP_ID ?? 'uk.tapalong.app';
/** The largest `versionCode` that Google Play accepts. */
const MAX_BUILD_NUMBER = 2_100_000_000;

// Expo's development commands set NODE_ENV, and the native builds that they start inherit it.
// Gradle and Xcode run `export:embed` only for a release, whatever NODE_ENV the shell exports.
const isDevelopment =
  process.env.NODE_ENV === 'development' && !process.argv.includes('export:embed');

function readOrigins(): { apiOrigin: string; linkOrigin: string } {
  const API_ORIGIN = process.env.API_ORIGIN ?? '';
  const LINK_ORIGIN = process.env.LINK_ORIGIN ?? '';
  const originPattern = isDevelopment ? /^https?:\/\/[^/\s]+\/?$/ : /^https:\/\/[^/\s]+\/?$/;
  const invalidNames = Object.entries({ API_ORIGIN, LINK_ORIGIN })
    .filter(([, value]) => !originPattern.test(value) || !URL.canParse(value))
    .map(([name]) => name);
  if (invalidNames.length > 0) {
    throw new Error(
      `Set ${invalidNames.join(' and ')} to an origin such as https://tapalong.example. ` +
        'Only a development build accepts http.',
    );
  }
  return { apiOrigin: new URL(API_ORIGIN).origin, linkOrigin: new URL(LINK_ORIGIN).origin };
}

function readBuildNumber(): number {
  const value = process.env.BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(value) || Number(value) > MAX_BUILD_NUMBER) {
    throw new Error(`Set BUILD_NUMBER to an integer from 1 to ${MAX_BUILD_NUMBER}, got "${value}"`);
  }
  return Number(value);
}

/** Both platforms report a target app as absent unless the build declares a query for it. */
function readTargetAppQueries(): { androidPackages: string[]; iosSchemes: string[] } {
  const source = readFileSync(path.join(__dirname, 'content/apps.yaml'), 'utf8');
  const { apps }: TargetAppsFile = parse(source);
  return {
    androidPackages: apps.flatMap((app) => app.androidPackage || []),
    iosSchemes: apps
      .flatMap((app) => app.iosUrl || [])
      .map((url) => new URL(url).protocol.replace(':', '')),
  };
}

const { androidPackages, iosSchemes } = readTargetAppQueries();
const origins = readOrigins();
const buildNumber = readBuildNumber();
const linkUrl = new URL(origins.linkOrigin);
// Only https links can be verified, and the iOS entitlement forces code signing in the simulator.
const hasAppLinks = linkUrl.protocol === 'https:';

const config: ExpoConfig = {
  name: 'Tapalong',
  slug: 'tapalong',
  scheme: 'tapalong',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: iosSchemes },
    ...(hasAppLinks && { associatedDomains: [`applinks:${linkUrl.hostname}`] }),
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Ask history must stay on the device.
    allowBackup: false,
    // Expo's template or a library declares each of these for a feature that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    ...(hasAppLinks && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkUrl.hostname, pathPrefix: '/g/' }],
        },
      ],
    }),
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: { manifestQueries: { package: androidPackages } },
        // Without the scene life cycle, a build made with Xcode 27 stops at launch on iOS 27.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'ic_step', path: './assets/notification-icon.png', type: 'small' }],
        },
      },
    ],
    './plugins/withDataExtractionRules',
    './plugins/withInPlaceFontChanges',
    './plugins/withMoveTaskToBack',
    './plugins/withUnsignedRelease',
  ],
  experiments: { reactCompiler: true },
  extra: origins,
};

export default config;
