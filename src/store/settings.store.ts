import * as v from 'valibot';

import type { AccountSettings } from '../types/api';
import { accountSettingsSchema } from '../types/apiSchemas';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  statsEnabled: true,
  textBoost: 'off',
  speechRate: 'normal',
};

/** These describe the device, so they are not sent to the account. */
const deviceSettingsSchema = v.object({
  isAutoReadEnabled: v.optional(v.boolean(), false),
  wasAutoReadOffered: v.optional(v.boolean(), false),
  isStepNotificationEnabled: v.optional(v.boolean(), false),
  wasStepNotificationOffered: v.optional(v.boolean(), false),
  wasAppSwitchingShown: v.optional(v.boolean(), false),
  /** The `textBoost` that the last session left. It does not count as a visitor's choice. */
  defaultTextBoost: v.optional(accountSettingsSchema.entries.textBoost, 'off'),
});

type DeviceSettings = v.InferOutput<typeof deviceSettingsSchema>;

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = v.getDefaults(deviceSettingsSchema);

const schema = v.object({ ...accountSettingsSchema.entries, ...deviceSettingsSchema.entries });

export interface SettingsState extends AccountSettings, DeviceSettings {
  changeDeviceSettings(settings: Partial<DeviceSettings>): void;
  /** Changes the device's values and, for a member, the account's. */
  changeAccountSettings(settings: Partial<AccountSettings>): void;
  applyServerSettings(settings: AccountSettings): void;
  /** Called at sign-in, so that a visitor's choices win over the account's values. */
  sendNonDefaultSettings(): void;
  /** Keeps `textBoost`, so that the app stays readable, and `statsEnabled`, which may be an opt-out. */
  resetSettings(): void;
}

interface SettingsDependencies extends StorageDependencies {
  sendSettings(settings: Partial<AccountSettings>): void;
}

export function createSettingsStore(
  dependencies: SettingsDependencies,
): PersistedStore<SettingsState> {
  // A corrupt value may have held an opt-out.
  const format = { key: 'settings', schema, fallbackState: { statsEnabled: false } };

  return createPersistedStore<SettingsState>(dependencies, format, (set, get) => ({
    ...DEFAULT_ACCOUNT_SETTINGS,
    ...DEFAULT_DEVICE_SETTINGS,

    changeDeviceSettings: (settings) => set(settings),

    changeAccountSettings(settings) {
      set(settings);
      dependencies.sendSettings(settings);
    },

    applyServerSettings: ({ statsEnabled, textBoost, speechRate }) =>
      set({ statsEnabled, textBoost, speechRate }),

    sendNonDefaultSettings() {
      const defaults = { ...DEFAULT_ACCOUNT_SETTINGS, textBoost: get().defaultTextBoost };
      for (const name of v.keyof(accountSettingsSchema).options) {
        if (get()[name] !== defaults[name]) {
          dependencies.sendSettings({ [name]: get()[name] });
        }
      }
    },

    resetSettings: () =>
      set({ defaultTextBoost: get().textBoost, speechRate: DEFAULT_ACCOUNT_SETTINGS.speechRate }),
  }));
}
