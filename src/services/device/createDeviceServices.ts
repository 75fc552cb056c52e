import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AccessibilityInfo, Platform, Share } from 'react-native';

import type { PhoneKind } from '../../types/phoneKind';
import { appLauncher } from './appLauncher';
import { imageStorage } from './imageStorage';
import { createNetworkMonitor } from './networkMonitor';
import { printHtml } from './printer';
import { secureStorage } from './secureStorage';
import { createSpeechEngine } from './speechEngine';
import { createStepNotifier } from './stepNotifier';
import type { DeviceServices } from './types';

function getPhoneKind(): PhoneKind {
  if (Platform.OS !== 'android') {
    return 'iphone';
  }
  return /samsung/i.test(Platform.constants.Manufacturer) ? 'samsung' : 'android';
}

export function createDeviceServices(): DeviceServices {
  const { extra, version = '' } = Constants.expoConfig ?? {};
  return {
    config: { apiOrigin: extra?.apiOrigin, linkOrigin: extra?.linkOrigin, appVersion: version },
    phoneKind: getPhoneKind(),
    keyValueStorage: AsyncStorage,
    secureStorage,
    imageStorage,
    speechEngine: createSpeechEngine(),
    networkMonitor: createNetworkMonitor(),
    appLauncher,
    stepNotifier: createStepNotifier(),
    printHtml,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    getFontScale: (window) => window.fontScale,
    consumeLaunchUrl() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    // Android ignores `url`, so a link must be part of `message`.
    shareText: (message) => Share.share({ message }),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    setAccessibilityFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    announceText: (message, isUrgent) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        priority: isUrgent ? 'high' : 'default',
      }),
    logError: console.warn,
  };
}
