import { useState } from 'react';

import { type ErrorCode, getErrorCode } from '../services/http.client';
import { useReconnect } from './useReconnect';

interface Submission {
  isPending: boolean;
  errorCode: ErrorCode | null;
  runSubmission(action: () => Promise<void>): Promise<void>;
  clearError(): void;
}

/** Tracks a form's request. An offline error clears by itself on reconnect. */
export function useSubmission(): Submission {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  useReconnect(() => setErrorCode((code) => (code === 'offline' ? null : code)));

  async function runSubmission(action: () => Promise<void>): Promise<void> {
    if (isPending) {
      return;
    }
    setIsPending(true);
    setErrorCode(null);
    await action().catch((error) => setErrorCode(getErrorCode(error)));
    setIsPending(false);
  }

  return { isPending, errorCode, runSubmission, clearError: () => setErrorCode(null) };
}
