import { useEffect, useState } from 'react';

import { fetchExplanation } from '../services/assistant.service';
import type { Step } from '../types/api';
import { useRuntime } from './useRuntime';

/** Returns null while loading, then once and for good the rewording, or else `altText`. */
export function useExplanation({ id, altText }: Step, guideVersion: number): string | null {
  const { http } = useRuntime();
  const [explanation, setExplanation] = useState<string | null>(null);

  useEffect(() => {
    fetchExplanation(http, { stepId: id, guideVersion }).then(
      (text) => setExplanation(text ?? altText),
      () => setExplanation(altText),
    );
  }, [http, id, altText, guideVersion]);

  return explanation;
}
