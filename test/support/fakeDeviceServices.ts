export class FakeSpeechEngine {
  utterance = null;
  canStart = true;

  async startSpeech(utterance) {
    this.utterance = utterance;
    if (this.canStart) {
      utterance.onStart?.();
    }
  }

  async stopSpeech(utterance) {
    if (utterance === this.utterance) {
      this.utterance = null;
    }
  }
}

export class FakeAppLauncher {
  isInstalled = true;
  openedAppNames = [];

  async canOpenApp() {
    return this.isInstalled;
  }

  async openApp({ name }) {
    if (!this.isInstalled) {
      throw new Error(`No installed app has name=${name}`);
    }
    this.openedAppNames.push(name);
  }
}

export class FakeStepNotifier {
  isPermitted = true;
  permissionRequestCount = 0;
  notification = null;
  launchPress = null;

  async requestPermission() {
    this.permissionRequestCount += 1;
    return this.isPermitted;
  }

  async hasPermission() {
    return this.isPermitted;
  }

  async showNotification(notification) {
    this.notification = notification;
  }

  async cancelNotification() {
    this.notification = null;
  }

  setPressHandler(handlePress) {
    this.handlePress = handlePress;
  }

  async getLaunchPress() {
    return this.launchPress;
  }
}
