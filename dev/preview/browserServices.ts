import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { version } from '../../package.json';
import type {
  DeviceServices,
  NetworkMonitor,
  SpeechEngine,
  StepNotifier,
  Utterance,
} from '../../src/services/device/types';
import type { NotificationAction, NotifiedStep } from '../../src/types/stepNotification';
import { createBrowserImageStorage } from './browserImageStorage';

const SIMULATED_MS_PER_CHARACTER = 70;

/** Writes each utterance to the console, and takes about as long as speaking it would. */
function createConsoleSpeechEngine(): SpeechEngine {
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let currentUtterance: Utterance | null = null;
  return {
    async startSpeech(utterance) {
      clearTimeout(endTimer);
      currentUtterance = utterance;
      console.info(`Speech started (${utterance.rate}): ${utterance.text}`);
      utterance.onStart?.();
      endTimer = setTimeout(
        () => utterance.onEnd?.(),
        utterance.text.length * SIMULATED_MS_PER_CHARACTER,
      );
    },
    async stopSpeech(utterance) {
      if (utterance === currentUtterance) {
        clearTimeout(endTimer);
        console.info('Speech stopped');
      }
    },
  };
}

/** Writes the notification to the console. Call `pressNotification('next')` there to press it. */
function createConsoleStepNotifier(): StepNotifier {
  let shownStep: NotifiedStep | null = null;
  return {
    requestPermission: async () => true,
    hasPermission: async () => true,
    async showNotification({ title, text, buttons, step }) {
      shownStep = step;
      console.info(`Notification: ${title}. ${text} [${buttons.map(({ action }) => action)}]`);
    },
    async cancelNotification() {
      shownStep = null;
    },
    setPressHandler(handlePress) {
      Object.assign(window, {
        pressNotification: (action: NotificationAction) =>
          shownStep && handlePress({ action, step: shownStep }),
      });
    },
    getLaunchPress: async () => null,
  };
}

/** Opens the document in a new tab, from which the browser can print it. */
async function openHtmlInTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

const phoneKindSchema = v.nullable(v.picklist(['iphone', 'android', 'samsung']), 'android');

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
  // Metro caches an inlined variable, so the browser tests store each run's port instead.
  const apiPort = localStorage.getItem('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
  const apiOrigin = `http://${launchUrl.hostname}:${apiPort}`;

  const phoneKind = v.parse(phoneKindSchema, launchUrl.searchParams.get('phone'));

  return {
    config: { apiOrigin, linkOrigin: launchUrl.origin, appVersion: version },
    phoneKind,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    imageStorage: createBrowserImageStorage(),
    speechEngine: createConsoleSpeechEngine(),
    networkMonitor,
    appLauncher: {
      canOpenApp: async (app) => (phoneKind === 'iphone' ? app.iosUrl : app.androidPackage) !== '',
      openApp: async (app) => console.info(`Opened ${app.name}`),
    },
    stepNotifier: phoneKind === 'iphone' ? null : createConsoleStepNotifier(),
    printHtml: openHtmlInTab,
    isScreenReaderEnabled: async () => false,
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
