import { isPermanentRejection } from '../../services/http.client';
import { postUsageEvent } from '../../services/usageStatistics.service';
import type { UsageEvent } from '../../types/api';
import type { AppRuntime } from '../runtime';

export const MAX_QUEUED_EVENT_COUNT = 200;

export function recordUsageEvent(
  { stores, tasks }: AppRuntime,
  event: Omit<UsageEvent, 'at'>,
): void {
  if (!stores.settings.getState().statsEnabled) {
    return;
  }
  stores.usageEvents.setState(({ events }) => ({
    events: [...events, { ...event, at: new Date().toISOString() }].slice(-MAX_QUEUED_EVENT_COUNT),
  }));
  void tasks.flushUsageEvents();
}

export async function flushUsageEvents({ device, http, stores }: AppRuntime): Promise<void> {
  while (stores.settings.getState().statsEnabled) {
    const [event] = stores.usageEvents.getState().events;
    if (event === undefined) {
      return;
    }
    await postUsageEvent(http, event).catch((error: unknown) => {
      if (!isPermanentRejection(error)) {
        throw error;
      }
      device.logError(`The server rejected a ${event.name} event`, error);
    });
    stores.usageEvents.setState(({ events }) => ({
      events: events.filter((other) => other !== event),
    }));
  }
}
