import { useState } from 'react';

import { type Failure, reportFailure } from '../services/apiError';
import { useDevice } from './useDevice';
import { useReconnect } from './useReconnect';

interface Submission {
  isPending: boolean;
  failure: Failure | null;
  runSubmission(action: () => Promise<void>): Promise<void>;
  clearFailure(): void;
}

/** Tracks a form's request. An `offline` failure is cleared on reconnect. */
export function useSubmission(): Submission {
  const { logError } = useDevice();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  useReconnect(() => setFailure((current) => (current?.code === 'offline' ? null : current)));

  async function runSubmission(action: () => Promise<void>): Promise<void> {
    if (isPending) {
      return;
    }
    setIsPending(true);
    setFailure(null);
    await action().catch((error) =>
      setFailure(reportFailure(logError, 'Submitting a form', error)),
    );
    setIsPending(false);
  }

  return { isPending, failure, runSubmission, clearFailure: () => setFailure(null) };
}
