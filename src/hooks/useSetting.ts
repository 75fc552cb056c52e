import { useStore } from 'zustand';

import { updateSettings } from '../store/actions/settings';
import type { Settings } from '../types/api';
import { useRuntime } from './useRuntime';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const runtime = useRuntime();
  const value = useStore(runtime.stores.settings, (settings) => settings[name]);
  return [value, (newValue) => updateSettings(runtime, { [name]: newValue })];
}
