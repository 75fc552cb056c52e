import * as v from 'valibot';

import type { GuideSuggestion, Schemas } from '../types/api';
import { suggestionSchema } from '../types/apiSchemas';
import { expectBody, type HttpClient } from './http.client';

const EXPLANATION_TIMEOUT_MS = 2_000;

export async function fetchSuggestions(
  http: HttpClient,
  data: Schemas['QueryRequest'],
): Promise<GuideSuggestion[]> {
  const responseSchema = expectBody(v.object({ suggestions: v.array(suggestionSchema) }));
  return (await http({ method: 'POST', url: '/ask', data }, responseSchema)).suggestions;
}

export async function fetchExplanation(
  http: HttpClient,
  data: Schemas['StepReferenceRequest'],
): Promise<string | null> {
  const config = { method: 'POST', url: '/explain', data, timeout: EXPLANATION_TIMEOUT_MS };
  return (await http(config, expectBody(v.object({ text: v.nullable(v.string()) })))).text;
}
