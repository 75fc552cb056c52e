import { FakeNetwork } from './FakeNetwork';
import { FakeServer } from './FakeServer';
import { FakeImageStorage, FakeKeyValueStorage, FakeTokenStorage } from './fakeStorages';

export const LINK_ORIGIN = 'https://tapalong.test';

class FakeSpeechEngine {
  utterance = null;
  canStart = true;

  async startSpeech(utterance) {
    this.utterance = utterance;
    if (this.canStart) {
      utterance.onStart();
    }
  }

  async stopSpeech() {
    this.utterance = null;
  }
}

/** A phone whose storage outlives each launch of the app. */
export class FakeDevice {
  keyValueStorage = new FakeKeyValueStorage();
  tokenStorage = new FakeTokenStorage();
  speechEngine = new FakeSpeechEngine();
  fontScale = 1;
  sharedMessages = [];
  isKeptAwake = false;
  focusedLabel = null;
  launchCount = 0;

  constructor(server = new FakeServer()) {
    this.server = server;
    this.network = new FakeNetwork(server);
    this.imageStorage = new FakeImageStorage(this.network);
  }

  /** Returns the services of a new launch, and cuts off any earlier launch as a kill would. */
  createServices(launchPath = null) {
    const launchNumber = ++this.launchCount;
    const runUnlessKilled = (operation) =>
      launchNumber === this.launchCount ? operation() : new Promise(() => {});
    const storage = this.keyValueStorage;
    this.network.listeners.clear();

    return {
      config: { apiOrigin: 'https://api.test', linkOrigin: LINK_ORIGIN, appVersion: '1.2.3' },
      httpAdapter: (config) => runUnlessKilled(() => this.network.sendRequest(config)),
      keyValueStorage: {
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => runUnlessKilled(() => storage.getAllKeys()),
        setItem: (key, value) => runUnlessKilled(() => storage.setItem(key, value)),
        removeItem: (key) => runUnlessKilled(() => storage.removeItem(key)),
      },
      tokenStorage: this.tokenStorage,
      imageStorage: this.imageStorage,
      speechEngine: this.speechEngine,
      networkMonitor: this.network,
      getFontScale: () => this.fontScale,
      getLaunchUrl: () => launchPath && LINK_ORIGIN + launchPath,
      shareText: async (message) => this.sharedMessages.push(message),
      setKeepAwake: async (isEnabled) => {
        this.isKeptAwake = isEnabled;
      },
      setAccessibilityFocus: ({ props }) => {
        this.focusedLabel = props['aria-label'] ?? props.accessibilityLabel;
      },
      logError: jest.fn(),
    };
  }
}

export function createDevice(...guides) {
  return new FakeDevice(guides.length > 0 ? new FakeServer(guides) : undefined);
}
