import { createRetryingTask, type RetryingTask } from '../utils/retryingTask';
import { runSequentially } from '../utils/runSequentially';
import type { KeyValueStorage, LogError } from './device/types';

const READ_ATTEMPT_COUNT = 3;

/** The stored value may be intact, so the caller must not overwrite or delete it. */
export class StorageReadError extends Error {}

export interface RetryingStorage {
  /** Rejects with a StorageReadError if every attempt fails. */
  readValue(key: string): Promise<string | null>;
  /** A null `value` deletes the key. Until the write succeeds, reads return `value` from memory. */
  writeValue(key: string, value: string | null): void;
  flushWrites: RetryingTask;
}

export function createRetryingStorage(
  storage: KeyValueStorage,
  logError: LogError,
): RetryingStorage {
  const unwrittenValues = new Map<string, string | null>();

  async function commitValue([key, value]: [string, string | null]): Promise<void> {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    if (unwrittenValues.get(key) === value) {
      unwrittenValues.delete(key);
    }
  }

  const flushWrites = createRetryingTask(
    () => runSequentially([...unwrittenValues], commitValue),
    (error) => logError(`Writing storage keys ${[...unwrittenValues.keys()]} failed`, error),
  );

  async function readWithRetries(key: string, attemptCount: number): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch (cause) {
      if (attemptCount > 1) {
        return readWithRetries(key, attemptCount - 1);
      }
      throw new StorageReadError(`Reading storage key ${key} failed`, { cause });
    }
  }

  return {
    async readValue(key) {
      const value = unwrittenValues.get(key);
      return value === undefined ? readWithRetries(key, READ_ATTEMPT_COUNT) : value;
    },
    writeValue(key, value) {
      unwrittenValues.set(key, value);
      void flushWrites();
    },
    flushWrites,
  };
}
