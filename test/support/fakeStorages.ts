export class FakeKeyValueStorage {
  values = new Map();
  isFull = false;

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.isFull) {
      throw new Error('The disk is full');
    }
    this.values.set(key, value);
  }

  async removeItem(key) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}

export class FakeTokenStorage {
  token = null;
  isLocked = false;

  async readToken() {
    if (this.isLocked) {
      throw new Error('The keychain is locked');
    }
    return this.token;
  }

  async writeToken(token) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}

export class FakeImageStorage {
  directoryUri = 'file:///documents';
  fileNames = new Set();
  failingFileNames = new Set();
  downloadCount = 0;

  constructor(network) {
    this.network = network;
  }

  async listFileNames() {
    return [...this.fileNames];
  }

  async downloadFile(url, fileName) {
    if (!this.network.isOnline || this.failingFileNames.has(fileName)) {
      throw new Error(`Downloading ${url} failed`);
    }
    this.downloadCount += 1;
    this.fileNames.add(fileName);
  }

  async deleteFile(fileName) {
    this.fileNames.delete(fileName);
  }

  getFileUri(fileName) {
    return `${this.directoryUri}/${fileName}`;
  }

  countStepImages(slug) {
    return [...this.fileNames].filter((name) => name.startsWith(`${slug}.`)).length;
  }
}
