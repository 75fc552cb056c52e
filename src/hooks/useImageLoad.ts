import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';

import { useImageUri } from './useImageUri';

const LOAD_TIMEOUT_MS = 8_000;

type LoadStatus = 'loading' | 'ready' | 'failed';

/** Tracks a step's image. A stored file counts as ready, because it loads within a frame. */
export function useImageLoad(imageUrl: string): { status: LoadStatus; imageProps: ImageProps } {
  const uri = useImageUri(imageUrl);
  const [outcome, setOutcome] = useState<{ uri: string; status: LoadStatus }>();
  const initialStatus = /^https?:/.test(uri) ? 'loading' : 'ready';
  const status = outcome?.uri === uri ? outcome.status : initialStatus;

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setOutcome({ uri, status: 'failed' }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [uri, status]);

  return {
    status,
    imageProps: {
      source: uri,
      accessibilityLabel: '',
      accessibilityIgnoresInvertColors: true,
      cachePolicy: 'memory',
      contentFit: 'contain',
      onLoad: () => setOutcome({ uri, status: 'ready' }),
      onError: () => setOutcome({ uri, status: 'failed' }),
    },
  };
}
