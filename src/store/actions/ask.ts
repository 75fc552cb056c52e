import { fetchSuggestions } from '../../services/assistant.service';
import { ApiError } from '../../services/http.client';
import type { GuideSuggestion } from '../../types/api';
import { containsCardNumber } from '../../utils/cardNumber';
import type { AppRuntime } from '../runtime';

const MAX_HISTORY_LENGTH = 5;

export async function askAssistant(
  { http, stores, tasks }: AppRuntime,
  text: string,
): Promise<GuideSuggestion[]> {
  if (containsCardNumber(text)) {
    throw new ApiError('card_number_detected');
  }
  const suggestions = await fetchSuggestions(http, { text });
  const resultGuideIds = suggestions.map((suggestion) => suggestion.guideId);
  stores.askHistory.setState(({ queries }) => ({
    queries: [
      { text, resultGuideIds, createdAt: new Date().toISOString() },
      ...queries.filter((query) => query.text !== text),
    ].slice(0, MAX_HISTORY_LENGTH),
  }));

  // A suggested guide may have been published after the catalogue was fetched.
  const knownIds = new Set(stores.catalogue.getState().catalogue?.guides.map((guide) => guide.id));
  if (!resultGuideIds.every((guideId) => knownIds.has(guideId))) {
    await tasks.refreshCatalogue();
  }
  return suggestions;
}
