import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechRate } from '../../types/api';
import type { SpeechEngine, Utterance } from './types';

const RATE_MULTIPLIERS: Record<SpeechRate, number> = {
  normal: 1,
  slow: Platform.OS === 'ios' ? 0.8 : 0.7,
};
const VOICE_LIST_TIMEOUT_MS = 3_000;

/** On Android this also waits for the engine, which cannot stop speech queued while it starts. */
function listVoices(): Promise<Speech.Voice[]> {
  return Promise.race([
    // Without a list, the phone's default voice speaks.
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise<Speech.Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS)),
  ]);
}

async function getVoiceOptions(): Promise<Speech.SpeechOptions> {
  if (Platform.OS === 'ios') {
    // The app's own audio session is muted by the silent switch.
    return { language: 'en-GB', useApplicationAudioSession: false };
  }
  const voices = await listVoices();
  // The phone's own voice is already British, and unlike a listed voice it is installed.
  if (Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en-GB')) {
    return {};
  }
  // Android does not parse the region in `language`, so the voice is chosen by identifier.
  const identifiers = voices
    .filter((voice) => /^en[-_]GB/i.test(voice.language))
    .map((voice) => voice.identifier);
  const voice = identifiers.find((identifier) => identifier.includes('local')) ?? identifiers[0];
  return { language: 'en', voice };
}

export function createSpeechEngine(): SpeechEngine {
  let currentUtterance: Utterance | null = null;

  function speakIfCurrent(utterance: Utterance, voiceOptions: Speech.SpeechOptions): void {
    function runIfCurrent(callback?: () => void): void {
      if (utterance === currentUtterance) {
        callback?.();
      }
    }

    const { voice, ...optionsWithoutVoice } = voiceOptions;
    const options: Speech.SpeechOptions = {
      ...voiceOptions,
      rate: RATE_MULTIPLIERS[utterance.rate],
      onStart: () => runIfCurrent(utterance.onStart),
      onDone: () => runIfCurrent(utterance.onEnd),
      onStopped: () => runIfCurrent(utterance.onEnd),
      // Android lists voices that are not installed, and fails only when one is used.
      onError: () =>
        voice ? speakIfCurrent(utterance, optionsWithoutVoice) : runIfCurrent(utterance.onEnd),
    };
    runIfCurrent(() => Speech.speak(utterance.text, options));
  }

  return {
    async startSpeech(utterance) {
      currentUtterance = utterance;
      // `speak` appends to a queue.
      await Speech.stop();
      speakIfCurrent(utterance, await getVoiceOptions());
    },

    async stopSpeech(utterance) {
      if (utterance === currentUtterance) {
        currentUtterance = null;
        await Speech.stop();
      }
    },
  };
}
