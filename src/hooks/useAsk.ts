import { useRef, useState } from 'react';

import { type ErrorCode, getErrorCode } from '../services/http.client';
import { askAssistant } from '../store/actions/ask';
import type { GuideSuggestion } from '../types/api';
import { useReconnect } from './useReconnect';
import { useRuntime } from './useRuntime';

interface AskState {
  isPending?: boolean;
  suggestions?: GuideSuggestion[];
  errorCode?: ErrorCode;
}

interface SuggestionRequest extends AskState {
  submitQuery(query: string): Promise<void>;
  /** Also discards the response to any request in flight. */
  clearSuggestions(): void;
}

export function useAsk(): SuggestionRequest {
  const runtime = useRuntime();
  const [state, setState] = useState<AskState>({});
  const latestRequestId = useRef(0);

  useReconnect(() => setState((current) => (current.errorCode === 'offline' ? {} : current)));

  function clearSuggestions(): void {
    latestRequestId.current += 1;
    setState({});
  }

  async function submitQuery(query: string): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setState({ isPending: true });
    const result = await askAssistant(runtime, query.trim()).then(
      (suggestions) => ({ suggestions }),
      (error) => ({ errorCode: getErrorCode(error) }),
    );
    if (requestId === latestRequestId.current) {
      setState(result);
    }
  }

  return { ...state, submitQuery, clearSuggestions };
}
