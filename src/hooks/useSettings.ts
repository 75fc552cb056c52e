import { useStore } from 'zustand';

import type { SettingsState } from '../store/settings.store';
import { useStores } from './useStores';

export function useSettings(): SettingsState {
  return useStore(useStores().settings);
}
