import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Step } from '../types/api';
import { getFullStepText } from '../utils/guideText';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';
import { type Speech, useSpeech } from './useSpeech';

interface StepSpeech {
  speech: Speech;
  /** True from the first Read aloud press until the step changes. */
  isAutoReadOffered: boolean;
}

/** Reads the step on mount if the setting is on, so the caller must be keyed by `step.id`. */
export function useStepSpeech(step: Step): StepSpeech {
  const { isScreenReaderEnabled } = useDevice();
  const { isAutoReadEnabled, wasAutoReadOffered, changeDeviceSettings } = useSettings();
  const speech = useSpeech(getFullStepText(step));
  const [isAutoReadOffered, setIsAutoReadOffered] = useState(false);

  const readAutomatically = useEffectEvent((hasScreenReader: boolean) => {
    // In the background, the notification's press handler reads the step.
    if (isAutoReadEnabled && !hasScreenReader && AppState.currentState !== 'background') {
      speech.startSpeech();
    }
  });

  useEffect(() => {
    let isMounted = true;
    void isScreenReaderEnabled().then((isEnabled) => isMounted && readAutomatically(isEnabled));
    return () => {
      isMounted = false;
    };
  }, [isScreenReaderEnabled]);

  function toggleSpeech(): void {
    if (!isAutoReadEnabled && !wasAutoReadOffered) {
      setIsAutoReadOffered(true);
      changeDeviceSettings({ wasAutoReadOffered: true });
    }
    speech.toggleSpeech();
  }

  return { speech: { ...speech, toggleSpeech }, isAutoReadOffered };
}
