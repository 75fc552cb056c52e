import { useRef, useState } from 'react';

import { type Failure, reportFailure } from '../services/apiError';
import { fetchSuggestions } from '../services/assistant.service';
import type { GuideSuggestion } from '../types/api';
import { useCatalogue } from './useCatalogue';
import { useDevice } from './useDevice';
import { useReconnect } from './useReconnect';
import { useStores } from './useStores';

interface AskState {
  isPending?: boolean;
  suggestions?: GuideSuggestion[];
  failure?: Failure;
}

interface SuggestionRequest extends AskState {
  submitQuery(query: string): Promise<void>;
  /** Also discards the response to any request in flight. */
  clearSuggestions(): void;
}

export function useAsk(): SuggestionRequest {
  const { http, askHistory, catalogue } = useStores();
  const { logError } = useDevice();
  const { guideEntriesById } = useCatalogue();
  const [state, setState] = useState<AskState>({});
  const latestRequestId = useRef(0);

  useReconnect(() => setState((current) => (current.failure?.code === 'offline' ? {} : current)));

  async function requestSuggestions(text: string): Promise<AskState> {
    const suggestions = await fetchSuggestions(http, { text });
    const guideIds = suggestions.map((suggestion) => suggestion.guideId);
    askHistory.getState().addQuery(text, guideIds);
    // The catalogue may not be loaded, or may be older than a suggested guide.
    const isCatalogueCurrent =
      (guideEntriesById.size > 0 && guideIds.every((guideId) => guideEntriesById.has(guideId))) ||
      (await catalogue.getState().refreshCatalogue());
    return isCatalogueCurrent
      ? { suggestions }
      : { failure: catalogue.getState().failure ?? undefined };
  }

  function clearSuggestions(): void {
    latestRequestId.current += 1;
    setState({});
  }

  async function submitQuery(query: string): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setState({ isPending: true });
    const result = await requestSuggestions(query.trim()).catch((error) => ({
      failure: reportFailure(logError, 'Requesting suggestions', error),
    }));
    if (requestId === latestRequestId.current) {
      setState(result);
    }
  }

  return { ...state, submitQuery, clearSuggestions };
}
