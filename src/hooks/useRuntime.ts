import { createContext, useContext } from 'react';

import type { AppRuntime } from '../store/runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}
