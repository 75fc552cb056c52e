import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Step } from '../types/api';
import { getFullStepText } from '../utils/guideText';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';
import { type Speech, useSpeech } from './useSpeech';

interface StepSpeech {
  speech: Speech;
  /** True on the step where Read aloud was first pressed. */
  isAutoReadOffered: boolean;
}

/** Also reads each step as it opens, if that setting is on. */
export function useStepSpeech(step: Step): StepSpeech {
  const { isScreenReaderEnabled } = useDevice();
  const { isAutoReadEnabled, wasAutoReadOffered, changeDeviceSettings } = useSettings();
  const speech = useSpeech(getFullStepText(step), step.id);
  const [offerStepId, setOfferStepId] = useState<string | null>(null);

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
  }, [isScreenReaderEnabled, step.id]);

  function toggleSpeech(): void {
    if (!isAutoReadEnabled && !wasAutoReadOffered) {
      setOfferStepId(step.id);
      changeDeviceSettings({ wasAutoReadOffered: true });
    }
    speech.toggleSpeech();
  }

  return { speech: { ...speech, toggleSpeech }, isAutoReadOffered: offerStepId === step.id };
}
