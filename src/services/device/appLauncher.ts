import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { AppLauncher } from './types';

/** Android hides any package that the manifest does not list, so that one counts as absent. */
const androidLauncher: AppLauncher = {
  // The icon lookup rejects for an absent package, and is the library's only way to check for one.
  canOpenApp: ({ androidPackage }) =>
    getApplicationIconAsync(androidPackage).then(
      () => true,
      () => false,
    ),
  openApp: async ({ androidPackage }) => openApplication(androidPackage),
};

const iosLauncher: AppLauncher = {
  // canOpenURL rejects for a scheme that Info.plist does not list.
  canOpenApp: async ({ iosUrl }) => iosUrl !== '' && Linking.canOpenURL(iosUrl).catch(() => false),
  openApp: ({ iosUrl }) => Linking.openURL(iosUrl),
};

export const appLauncher = Platform.OS === 'android' ? androidLauncher : iosLauncher;
