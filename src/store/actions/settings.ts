import type { Settings } from '../../types/api';
import { getPendingSettings } from '../../utils/pendingChanges';
import { resetStore } from '../persistence';
import type { AppRuntime } from '../runtime';
import { DEFAULT_SETTINGS } from '../settings.store';
import { recordChange } from './memberGuides';

/** Changes the device's settings without sending them to the account. */
function applySettings({ stores }: AppRuntime, settings: Partial<Settings>): void {
  stores.settings.setState(settings);
  if (settings.statsEnabled === false) {
    resetStore(stores.usageEvents);
  }
}

/** Adopts the account's settings, except those that have a pending change. */
export function applyAccountSettings(
  runtime: AppRuntime,
  { statsEnabled, textBoost, speechRate }: Settings,
): void {
  const pendingSettings = getPendingSettings(runtime.stores.pendingChanges.getState().changes);
  applySettings(runtime, { statsEnabled, textBoost, speechRate, ...pendingSettings });
}

export function updateSettings(runtime: AppRuntime, settings: Partial<Settings>): void {
  applySettings(runtime, settings);
  const pendingSettings = getPendingSettings(runtime.stores.pendingChanges.getState().changes);
  recordChange(runtime, { kind: 'settings', settings: { ...pendingSettings, ...settings } });
}

/** At sign-in these values win over the account's, and the account's win for the rest. */
export function getNonDefaultSettings(settings: Settings): Partial<Settings> {
  const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
  return Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== defaults[name]),
  );
}
