import { ApiError } from '../../src/services/apiError';

export class FakeKeyValueStorage {
  values = new Map();
  isFull = false;
  /** The number of reads of each key that fail before one succeeds. */
  readFailureCounts = new Map();

  async getItem(key) {
    const failureCount = this.readFailureCounts.get(key) ?? 0;
    if (failureCount > 0) {
      this.readFailureCounts.set(key, failureCount - 1);
      throw new Error(`Reading key=${key} failed`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.isFull) {
      throw new Error(`Writing key=${key} failed: the disk is full`);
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
      throw new ApiError('offline');
    }
    this.downloadCount += 1;
    this.fileNames.add(fileName);
  }

  async deleteFile(fileName) {
    this.fileNames.delete(fileName);
  }

  async readDataUri(fileName) {
    return `data:${fileName}`;
  }

  getFileUri(fileName) {
    return `${this.directoryUri}/${fileName}`;
  }

  countStepImages(slug) {
    return [...this.fileNames].filter((name) => name.startsWith(`${slug}.`)).length;
  }
}
