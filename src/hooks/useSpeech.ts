import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppStateListener } from './useAppStateListener';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

const START_TIMEOUT_MS = 5_000;

type SpeechStatus = 'idle' | 'starting' | 'speaking' | 'failed';

export interface Speech {
  isSpeaking: boolean;
  hasFailed: boolean;
  toggleSpeech(): void;
}

/** Speaks `text` on request. Stops when `text` changes, on blur and in the background. */
export function useSpeech(text: string): Speech {
  const device = useDevice();
  const rate = useSettings().speechRate;
  const [status, setStatus] = useState<SpeechStatus>('idle');
  const isSpeaking = status === 'starting' || status === 'speaking';

  const stopSpeech = useCallback(
    (nextStatus: 'idle' | 'failed') => {
      setStatus(nextStatus);
      device.speechEngine
        .stopSpeech()
        .catch((error) => device.logError('Stopping speech failed', error));
    },
    [device],
  );

  function startSpeech(): void {
    setStatus('starting');
    device.speechEngine
      .startSpeech({
        text,
        rate,
        onStart: () => setStatus('speaking'),
        onEnd: () => setStatus((current) => (current === 'starting' ? 'failed' : 'idle')),
      })
      .catch((error) => {
        device.logError('Starting speech failed', error);
        setStatus('failed');
      });
  }

  useFocusEffect(useCallback(() => () => stopSpeech('idle'), [stopSpeech]));

  useEffect(() => () => stopSpeech('idle'), [stopSpeech, text]);

  useAppStateListener('background', () => stopSpeech('idle'));

  // The engine reports most failures only by never starting.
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
    toggleSpeech: isSpeaking ? () => stopSpeech('idle') : startSpeech,
  };
}
