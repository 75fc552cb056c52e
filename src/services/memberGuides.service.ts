import type { Progress, SavedGuide, Schemas } from '../types/api';
import type { MemberGuides } from '../types/pendingChange';
import type { HttpClient } from './http.client';

export async function fetchMemberGuides(http: HttpClient): Promise<MemberGuides> {
  const [progressResponse, savedResponse] = await Promise.all([
    http<Progress[]>({ url: '/progress' }),
    http<SavedGuide[]>({ url: '/saved' }),
  ]);
  return { progressRecords: progressResponse.data, savedGuides: savedResponse.data };
}

/** Resolves to the stored record, which is another device's if that one is later. */
export async function putProgress(http: HttpClient, progress: Progress): Promise<Progress> {
  const { guideId, guideVersion, currentStep, state, updatedAt } = progress;
  const data: Schemas['ProgressUpdateRequest'] = { guideVersion, currentStep, state, updatedAt };
  return (await http<Progress>({ method: 'PUT', url: `/progress/${guideId}`, data })).data;
}

export async function deleteProgress(http: HttpClient, guideId: string): Promise<void> {
  await http({ method: 'DELETE', url: `/progress/${guideId}` });
}

export async function sendSavedState(
  http: HttpClient,
  guideId: string,
  isSaved: boolean,
): Promise<void> {
  await http({ method: isSaved ? 'PUT' : 'DELETE', url: `/saved/${guideId}` });
}

export async function postFeedback(
  http: HttpClient,
  data: Schemas['FeedbackRequest'],
): Promise<void> {
  await http({ method: 'POST', url: '/feedback', data });
}
