import type { UsageEvent } from '../types/api';
import { expectNoBody, type HttpClient } from './http.client';

export async function postUsageEvent(http: HttpClient, data: UsageEvent): Promise<void> {
  await http({ method: 'POST', url: '/events', data }, expectNoBody());
}
