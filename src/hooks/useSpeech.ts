import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { Utterance } from '../services/device/types';
import { formatForSpeech } from '../utils/numbersInText';
import { useAppStateListener } from './useAppStateListener';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

const START_TIMEOUT_MS = 5_000;

type SpeechStatus = 'idle' | 'starting' | 'speaking' | 'failed';

export interface Speech {
  isSpeaking: boolean;
  hasFailed: boolean;
  startSpeech(): void;
  toggleSpeech(): void;
}

/** Speaks `text` on request. Stops when `resetKey` changes, and on blur. */
export function useSpeech(text: string, resetKey = text): Speech {
  const { speechEngine, logError } = useDevice();
  const rate = useSettings().speechRate;
  const utteranceRef = useRef<Utterance | null>(null);
  const [status, setStatus] = useState<SpeechStatus>('idle');
  const isSpeaking = status === 'starting' || status === 'speaking';

  const stopSpeech = useCallback(
    (nextStatus: 'idle' | 'failed') => {
      setStatus(nextStatus);
      if (utteranceRef.current) {
        speechEngine
          .stopSpeech(utteranceRef.current)
          .catch((error) => logError('Stopping speech failed', error));
      }
    },
    [speechEngine, logError],
  );

  function startSpeech(): void {
    setStatus('starting');
    utteranceRef.current = {
      text: formatForSpeech(text),
      rate,
      onStart: () => setStatus('speaking'),
      onEnd: () => setStatus((current) => (current === 'starting' ? 'failed' : 'idle')),
    };
    speechEngine.startSpeech(utteranceRef.current).catch((error) => {
      logError('Starting speech failed', error);
      setStatus('failed');
    });
  }

  useFocusEffect(useCallback(() => () => stopSpeech('idle'), [stopSpeech]));

  useEffect(() => () => stopSpeech('idle'), [stopSpeech, resetKey]);

  useAppStateListener('background', () => {
    // Android finishes the utterance in the background. iOS would suspend it part-way.
    if (Platform.OS === 'ios') {
      stopSpeech('idle');
    }
  });

  // The engine reports most failures only by never calling onStart.
  useEffect(() => {
    if (status !== 'starting') {
      return undefined;
    }
    const timer = setTimeout(() => stopSpeech('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, stopSpeech]);

  return {
    isSpeaking,
    hasFailed: status === 'failed',
    startSpeech,
    toggleSpeech: isSpeaking ? () => stopSpeech('idle') : startSpeech,
  };
}
