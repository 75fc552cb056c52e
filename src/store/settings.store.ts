import type { DeviceServices } from '../services/device/types';
import type { Settings } from '../types/api';
import { createPersistedStore, type PersistedStore } from './persistence';
import { settingsSchema } from './storedSchemas';

export const DEFAULT_SETTINGS: Settings = {
  statsEnabled: true,
  textBoost: 'off',
  speechRate: 'normal',
};

export function createSettingsStore(device: DeviceServices): PersistedStore<Settings> {
  return createPersistedStore<Settings>(device, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
    // The unreadable value may have held an opt-out.
    recoveryState: { ...DEFAULT_SETTINGS, statsEnabled: false },
  });
}
