import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechRate } from '../../types/api';
import type { SpeechEngine } from './types';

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
  // Android does not parse the region in `language`, so the voice is chosen by identifier.
  const identifiers = (await listVoices())
    .filter((voice) => /^en[-_]GB/i.test(voice.language))
    .map((voice) => voice.identifier);
  return {
    voice: identifiers.find((identifier) => identifier.includes('local')) ?? identifiers[0],
  };
}

export function createSpeechEngine(): SpeechEngine {
  let currentRequestId = 0;

  return {
    async startSpeech({ text, rate, onStart, onEnd }) {
      currentRequestId += 1;
      const requestId = currentRequestId;

      function runIfCurrent(callback: () => void): void {
        if (requestId === currentRequestId) {
          callback();
        }
      }

      // `speak` appends to a queue.
      await Speech.stop();
      const options: Speech.SpeechOptions = {
        ...(await getVoiceOptions()),
        rate: RATE_MULTIPLIERS[rate],
        onStart: () => runIfCurrent(onStart),
        onDone: () => runIfCurrent(onEnd),
        onStopped: () => runIfCurrent(onEnd),
        onError: () => runIfCurrent(onEnd),
      };
      runIfCurrent(() => Speech.speak(text, options));
    },

    stopSpeech() {
      currentRequestId += 1;
      return Speech.stop();
    },
  };
}
