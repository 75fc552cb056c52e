import AsyncStorage from '@react-native-async-storage/async-storage';

import * as v from 'valibot';

import { version } from '../../package.json';
import type { DeviceServices, NetworkMonitor, SpeechEngine } from '../../src/services/device/types';
import { createBrowserImageStorage } from './browserImageStorage';

const SIMULATED_MS_PER_CHARACTER = 70;

/** Writes each utterance to the console, and takes about as long as speaking it would. */
function createConsoleSpeechEngine(): SpeechEngine {
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    async startSpeech({ text, rate, onStart, onEnd }) {
      clearTimeout(endTimer);
      console.info(`Speech started (${rate}): ${text}`);
      onStart();
      endTimer = setTimeout(onEnd, text.length * SIMULATED_MS_PER_CHARACTER);
    },
    async stopSpeech() {
      clearTimeout(endTimer);
      console.info('Speech stopped');
    },
  };
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
  refreshStatus: () => Promise.resolve(),
};

export function createBrowserServices(): DeviceServices {
  const launchUrl = new URL(window.location.href);
  const fontScale = Number(launchUrl.searchParams.get('fontScale')) || 1;
  const apiOrigin = `http://${launchUrl.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

  return {
    config: { apiOrigin, linkOrigin: launchUrl.origin, appVersion: version },
    phoneKind: v.parse(
      v.fallback(v.picklist(['iphone', 'android', 'samsung']), 'android'),
      launchUrl.searchParams.get('phone'),
    ),
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    imageStorage: createBrowserImageStorage(),
    speechEngine: createConsoleSpeechEngine(),
    networkMonitor,
    getFontScale: () => fontScale,
    consumeLaunchUrl: () => launchUrl.href,
    shareText: async (message) => console.info(`Shared: ${message}`),
    setKeepAwake: () => Promise.resolve(),
    setAccessibilityFocus(element: unknown) {
      // In a browser this moves keyboard focus too, which must not leave a text field.
      if (element instanceof HTMLElement && !document.activeElement?.matches('input, textarea')) {
        element.setAttribute('tabindex', String(element.tabIndex));
        element.style.outline = 'none';
        element.focus({ preventScroll: true });
      }
    },
    announceText: (message) => console.debug(`Announced: ${message}`),
    logError: console.warn,
  };
}
