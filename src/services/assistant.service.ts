import type { GuideSuggestion, Schemas } from '../types/api';
import type { HttpClient } from './http.client';

const EXPLANATION_TIMEOUT_MS = 2_000;

export async function fetchSuggestions(
  http: HttpClient,
  data: Schemas['QueryRequest'],
): Promise<GuideSuggestion[]> {
  const response = await http<Schemas['SuggestionList']>({ method: 'POST', url: '/ask', data });
  return response.data.suggestions;
}

export async function fetchExplanation(
  http: HttpClient,
  data: Schemas['StepReferenceRequest'],
): Promise<string | null> {
  const config = { method: 'POST', url: '/explain', data, timeout: EXPLANATION_TIMEOUT_MS };
  return (await http<Schemas['Explanation']>(config)).data.text;
}
