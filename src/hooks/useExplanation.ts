import { useEffect, useState } from 'react';

import { reportFailure } from '../services/apiError';
import { fetchExplanation } from '../services/assistant.service';
import type { Step } from '../types/api';
import { useDevice } from './useDevice';
import { useStores } from './useStores';

/** Returns null while loading, then the assistant's rewording, or `altText` if there is none. */
export function useExplanation({ id, altText }: Step, guideVersion: number): string | null {
  const { http } = useStores();
  const { logError } = useDevice();
  const [explanation, setExplanation] = useState<string | null>(null);

  useEffect(() => {
    fetchExplanation(http, { stepId: id, guideVersion }).then(
      (text) => setExplanation(text ?? altText),
      (error) => {
        reportFailure(logError, `Explaining step ${id}`, error);
        setExplanation(altText);
      },
    );
  }, [http, logError, id, altText, guideVersion]);

  return explanation;
}
