import type { AxiosAdapter } from 'axios';
import type { HostInstance, ScaledSize } from 'react-native';

import type { SpeechRate, TargetApp } from '../../types/api';
import type { PhoneKind } from '../../types/phoneKind';
import type { NotificationPress, StepNotification } from '../../types/stepNotification';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Records an error that the app did not expect but recovers from. */
export type LogError = (message: string, error: unknown) => void;

export interface ImageStorage {
  listFileNames(): Promise<string[]>;
  /** Stores a whole WebP file, or nothing. A failed transfer rejects with an `offline` ApiError. */
  downloadFile(url: string, fileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  readDataUri(fileName: string): Promise<string>;
  /** The result must not be persisted: an iOS app update moves the directory. */
  getFileUri(fileName: string): string;
}

export interface Utterance {
  text: string;
  rate: SpeechRate;
  onStart?(): void;
  onEnd?(): void;
}

export interface SpeechEngine {
  /** Replaces any current utterance. A replaced or stopped utterance gets no further callback. */
  startSpeech(utterance: Utterance): Promise<void>;
  /** Does nothing if `utterance` has been replaced. */
  stopSpeech(utterance: Utterance): Promise<void>;
}

export interface AppLauncher {
  canOpenApp(app: TargetApp): Promise<boolean>;
  openApp(app: TargetApp): Promise<void>;
}

export interface StepNotifier {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces any notification that is showing. */
  showNotification(notification: StepNotification): Promise<void>;
  cancelNotification(): Promise<void>;
  /** `handlePress` also runs when no screen is mounted, and keeps the process alive until it ends. */
  setPressHandler(handlePress: (press: NotificationPress) => Promise<void>): void;
  getLaunchPress(): Promise<NotificationPress | null>;
}

export interface NetworkMonitor {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  refreshStatus(): Promise<unknown>;
}

/** The capabilities that a browser or a test cannot supply. The entry point passes them in. */
export interface DeviceServices {
  config: { apiOrigin: string; linkOrigin: string; appVersion: string };
  phoneKind: PhoneKind;
  httpAdapter?: AxiosAdapter;
  keyValueStorage: KeyValueStorage & { getAllKeys(): Promise<readonly string[]> };
  secureStorage: KeyValueStorage;
  imageStorage: ImageStorage;
  speechEngine: SpeechEngine;
  networkMonitor: NetworkMonitor;
  appLauncher: AppLauncher;
  /** Null on iOS and in Expo Go. */
  stepNotifier: StepNotifier | null;
  /** Opens the print dialog. Resolving does not mean that anything was printed. */
  printHtml(html: string): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  getFontScale(window: ScaledSize): number;
  /** Returns the link that opened the app, once. */
  consumeLaunchUrl(): string | null;
  shareText(message: string): Promise<unknown>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  setAccessibilityFocus(element: HostInstance): void;
  /** An urgent message is not interrupted by other screen-reader speech. */
  announceText(message: string, isUrgent: boolean): void;
  logError: LogError;
}
