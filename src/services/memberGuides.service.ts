import * as v from 'valibot';

import type { Progress, Schemas } from '../types/api';
import { memberSchema, progressSchema, savedGuideSchema } from '../types/apiSchemas';
import type { MemberGuides, PendingChange, ProgressChange } from '../types/pendingChange';
import { expectBody, expectNoBody, type HttpClient } from './http.client';

export async function fetchMemberGuides(http: HttpClient): Promise<MemberGuides> {
  const [progressRecords, savedGuides] = await Promise.all([
    http({ url: '/progress' }, expectBody(v.array(progressSchema))),
    http({ url: '/saved' }, expectBody(v.array(savedGuideSchema))),
  ]);
  return { progressRecords, savedGuides };
}

/** The server orders devices' changes by age, which a wrong device clock does not affect. */
function computeAgeMs(time: number): number {
  return Math.max(0, Date.now() - time);
}

function buildProgressBody(
  { guideVersion, currentStep, state, updatedAt }: Progress,
  { baseUpdatedAt, restartedAt }: ProgressChange,
): Schemas['ProgressUpdateRequest'] {
  const restartAgeMs = restartedAt === undefined ? null : computeAgeMs(restartedAt);
  return { guideVersion, currentStep, state, updatedAt, baseUpdatedAt, restartAgeMs };
}

/** Is idempotent. Resolves to `change`, with the progress record that won on the server. */
export async function sendChange(http: HttpClient, change: PendingChange): Promise<PendingChange> {
  const params = { ageMs: computeAgeMs(change.changedAt) };
  if (change.kind === 'settings') {
    const config = { method: 'PATCH', url: '/account', params, data: change.settings };
    await http(config, expectBody(memberSchema));
  } else if (change.kind === 'feedback') {
    const data: Schemas['FeedbackRequest'] = { guideId: change.guideId, helpful: change.helpful };
    await http({ method: 'POST', url: '/feedback', params, data }, expectNoBody());
  } else if (change.kind === 'saved') {
    const method = change.record === null ? 'DELETE' : 'PUT';
    await http({ method, url: `/saved/${change.guideId}`, params }, expectNoBody());
  } else if (change.record === null) {
    await http({ method: 'DELETE', url: `/progress/${change.guideId}`, params }, expectNoBody());
  } else {
    const data = buildProgressBody(change.record, change);
    const config = { method: 'PUT', url: `/progress/${change.guideId}`, params, data };
    const record = await http(config, v.union([expectBody(progressSchema), expectNoBody()]));
    return { ...change, record };
  }
  return change;
}
