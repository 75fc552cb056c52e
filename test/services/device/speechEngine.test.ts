import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechEngine } from '../../../src/services/device/speechEngine';

jest.mock('expo-speech');

function buildUtterance(rate = 'normal') {
  return { text: 'Hello.', rate, onStart: jest.fn(), onEnd: jest.fn() };
}

function getSpeechOptions() {
  return Speech.speak.mock.calls[0][1];
}

function setLocale(locale) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
}

beforeEach(() => {
  setLocale('en-US');
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'us-local', language: 'en-US' },
    { identifier: 'gb-network', language: 'en-GB' },
    { identifier: 'gb-local', language: 'en-GB' },
  ]);
});

test('the slow rate is below the normal rate', async () => {
  await createSpeechEngine().startSpeech(buildUtterance('slow'));

  expect(getSpeechOptions().rate).toBeLessThan(1);
});

test('an utterance that is stopped while the engine starts is never spoken', async () => {
  const engine = createSpeechEngine();

  const utterance = buildUtterance();

  await Promise.all([engine.startSpeech(utterance), engine.stopSpeech(utterance)]);

  expect(Speech.speak).not.toHaveBeenCalled();
});

test('a replaced utterance gets no callback', async () => {
  const engine = createSpeechEngine();
  const firstUtterance = buildUtterance();
  await engine.startSpeech(firstUtterance);
  await engine.startSpeech(buildUtterance());

  getSpeechOptions().onDone();

  expect(firstUtterance.onEnd).not.toHaveBeenCalled();
});

test('selects a British voice', async () => {
  await createSpeechEngine().startSpeech(buildUtterance());

  const expected = Platform.select({ ios: { language: 'en-GB' }, android: { voice: 'gb-local' } });
  expect(getSpeechOptions()).toMatchObject(expected);
});

test('clears the native queue before speaking', async () => {
  await createSpeechEngine().startSpeech(buildUtterance());

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

test.each([
  ['never arrives', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('No voices'))],
])('speaks even if the voice list %s', async (_description, listVoices) => {
  Speech.getAvailableVoicesAsync.mockImplementation(listVoices);

  createSpeechEngine().startSpeech(buildUtterance());
  await jest.advanceTimersByTimeAsync(3_000);

  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('stopping a replaced utterance leaves the current one speaking', async () => {
  const engine = createSpeechEngine();
  const firstUtterance = buildUtterance();
  await engine.startSpeech(firstUtterance);
  await engine.startSpeech(buildUtterance());
  Speech.stop.mockClear();

  await engine.stopSpeech(firstUtterance);

  expect(Speech.stop).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('passes no voice on an en-GB phone', async () => {
    setLocale('en-GB');

    await createSpeechEngine().startSpeech(buildUtterance());

    expect(getSpeechOptions().voice).toBeUndefined();
  });

  test('retries without the voice after an error', async () => {
    await createSpeechEngine().startSpeech(buildUtterance());

    getSpeechOptions().onError();

    const { language, voice } = Speech.speak.mock.calls[1][1];
    expect({ language, voice }).toEqual({ language: 'en', voice: undefined });
  });

  test('ends the utterance if the retry also fails', async () => {
    const utterance = buildUtterance();
    await createSpeechEngine().startSpeech(utterance);
    getSpeechOptions().onError();

    Speech.speak.mock.calls[1][1].onError();

    expect(utterance.onEnd).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'ios') {
  test('avoids the audio session that the silent switch mutes', async () => {
    await createSpeechEngine().startSpeech(buildUtterance());

    expect(getSpeechOptions().useApplicationAudioSession).toBe(false);
  });
}
