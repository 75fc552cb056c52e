import { createContext } from 'react';

import type { AppStores } from '../store/createStores';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<AppStores | null>(null);

/** For other hooks only. Screens and components use the hook of each concern. */
export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
