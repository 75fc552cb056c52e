import { useEffect } from 'react';

import type { UsageEvent } from '../types/api';
import { useStores } from './useStores';

/** Records the event on mount, and again if an argument changes. */
export function useUsageEvent(name: UsageEvent['name'], guideId: string, stepIndex?: number): void {
  const { recordEvent } = useStores().usageEvents.getState();
  useEffect(
    () => recordEvent({ name, guideId, stepIndex }),
    [recordEvent, name, guideId, stepIndex],
  );
}
