import { useEffect } from 'react';

import { recordUsageEvent } from '../store/actions/usageEvents';
import type { UsageEvent } from '../types/api';
import { useRuntime } from './useRuntime';

/** Records the event on mount, and again if an argument changes. */
export function useUsageEvent(name: UsageEvent['name'], guideId: string, stepIndex?: number): void {
  const runtime = useRuntime();
  useEffect(() => {
    recordUsageEvent(runtime, { name, guideId, stepIndex });
  }, [runtime, name, guideId, stepIndex]);
}
