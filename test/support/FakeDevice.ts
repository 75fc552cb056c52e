import { Platform } from 'react-native';

import { FakeAppLauncher, FakeSpeechEngine } from './fakeDeviceServices';
import { FakeNetwork } from './FakeNetwork';
import { FakeServer } from './FakeServer';
import { FakeImageStorage, FakeKeyValueStorage } from './fakeStorages';
import { recordLoggedError } from './loggedErrors';

export const LINK_ORIGIN = 'https://tapalong.test';

/** A device whose storage persists across launches of the app. */
export class FakeDevice {
  keyValueStorage = new FakeKeyValueStorage();
  secureStorage = new FakeKeyValueStorage();
  speechEngine = new FakeSpeechEngine();
  phoneKind = Platform.OS === 'ios' ? 'iphone' : 'android';
  appLauncher = new FakeAppLauncher();
  stepNotifier = null;
  printHtml = jest.fn(async () => {});
  hasScreenReader = false;
  fontScale = 1;
  sharedMessages = [];
  announcements = [];
  isKeptAwake = false;
  focusedLabel = null;
  launchCount = 0;

  constructor(server = new FakeServer()) {
    this.server = server;
    this.network = new FakeNetwork(server);
    this.imageStorage = new FakeImageStorage(this.network);
  }

  getStoredToken() {
    return this.secureStorage.values.get('sessionToken') ?? null;
  }

  /** Returns the services of a new launch. The I/O of any earlier launch never completes. */
  createServices(launchPath = null) {
    const launchNumber = ++this.launchCount;
    const runUnlessKilled = (operation) =>
      launchNumber === this.launchCount ? operation() : new Promise(() => {});
    const wrapStorage = (storage) => ({
      getItem: (key) => runUnlessKilled(() => storage.getItem(key)),
      getAllKeys: () => runUnlessKilled(() => storage.getAllKeys()),
      setItem: (key, value) => runUnlessKilled(() => storage.setItem(key, value)),
      removeItem: (key) => runUnlessKilled(() => storage.removeItem(key)),
    });
    this.network.listeners.clear();

    return {
      config: { apiOrigin: 'https://api.test', linkOrigin: LINK_ORIGIN, appVersion: '1.2.3' },
      phoneKind: this.phoneKind,
      httpAdapter: (config) => runUnlessKilled(() => this.network.sendRequest(config)),
      keyValueStorage: wrapStorage(this.keyValueStorage),
      secureStorage: wrapStorage(this.secureStorage),
      imageStorage: this.imageStorage,
      speechEngine: this.speechEngine,
      networkMonitor: this.network,
      appLauncher: this.appLauncher,
      stepNotifier: this.stepNotifier,
      printHtml: this.printHtml,
      isScreenReaderEnabled: async () => this.hasScreenReader,
      getFontScale: () => this.fontScale,
      consumeLaunchUrl: () => launchPath && LINK_ORIGIN + launchPath,
      shareText: async (message) => this.sharedMessages.push(message),
      setKeepAwake: async (isEnabled) => {
        this.isKeptAwake = isEnabled;
      },
      setAccessibilityFocus: ({ props }) => {
        this.focusedLabel = props['aria-label'] ?? props.accessibilityLabel;
      },
      announceText: (message, isUrgent) => this.announcements.push({ message, isUrgent }),
      logError: recordLoggedError,
    };
  }
}

/** Returns a device that has already shown the sheet that precedes a first step. */
export function createDevice(...guides) {
  const device = new FakeDevice(guides.length > 0 ? new FakeServer(guides) : undefined);
  const state = {
    statsEnabled: true,
    textBoost: 'off',
    speechRate: 'normal',
    wasAppSwitchingShown: true,
  };
  device.keyValueStorage.values.set('settings', JSON.stringify({ state, version: 1 }));
  return device;
}
