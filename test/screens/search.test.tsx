import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildGuide, buildSuggestion } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  pressButtons,
  setOnline,
} from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderMemberApp } from '../support/renderApp';

let device;

async function askQuery(text) {
  enterText(text);
  await pressButtons('Ask');
}

beforeEach(async () => {
  const platformGuides = ['android', 'ios'].map((platform) =>
    buildGuide({ slug: platform, title: `Bigger text on ${platform}`, platform }),
  );
  // Opening the first guide caches it.
  device = await renderMemberApp(createDevice(buildGuide(), ...platformGuides), GUIDE_PATH);
  await pressButtons('Back', 'What do you need help with?');
});

describe('keyword matches', () => {
  test('appear without a request', async () => {
    device.network.requests = [];

    enterText('freez');
    await advanceTime(10_000);

    expect(getButton(/^Freeze a lost card/)).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  test('have their count announced', () => {
    enterText('bigger');

    expect(device.announcements.at(-1).message).toBe('2 guides found');
  });

  test('cover only cached guides while offline', async () => {
    await setOnline(device, false);

    enterText('barclays');

    expect(screen.getAllByRole('button', { name: /, Barclays$/ })).toHaveLength(1);
  });

  test('stay beside the message when Ask fails', async () => {
    device.network.stubResponses('POST /ask', buildErrorResponse(503, 'assistant_unavailable'));

    await askQuery('freeze');

    expect(screen.getByText(/Ask is not working/)).toBeOnTheScreen();
    expect(getButton(/^Freeze a lost card/)).toBeOnTheScreen();
  });
});

describe('Ask', () => {
  test("lists the suggestion for the device's platform first, with its reason", async () => {
    device.server.suggestions = ['android', 'ios'].map((guideId) =>
      buildSuggestion([guideId], { reason: 'Fits.' }),
    );

    await askQuery('too small');

    const [firstCard] = screen.getAllByRole('button', { name: /^Bigger text/ });
    expect(firstCard).toHaveAccessibleName(`Bigger text on ${Platform.OS}, Barclays, Fits.`);
  });

  test('offers the topics when nothing matches', async () => {
    await askQuery('knitting');

    expect(getHeading("I couldn't find a guide for that")).toBeOnTheScreen();
    expect(getButton('Banking')).toBeOnTheScreen();
  });

  test('is disabled with the offline message while offline', async () => {
    enterText('doctor');

    await setOnline(device, false);

    expect(getButton('Ask')).toBeDisabled();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('ignores a late answer to an earlier query', async () => {
    device.server.suggestions = [buildSuggestion(['freeze-card'], { reason: 'Earlier.' })];
    device.network.delayResponses('POST /ask', 5_000);
    await askQuery('first');
    device.server.suggestions = [buildSuggestion(['freeze-card'], { reason: 'Later.' })];
    device.network.clearFaults();

    await askQuery('second');
    await advanceTime(5_000);

    expect(screen.getByText('Later.')).toBeOnTheScreen();
  });

  test('sends no token', async () => {
    await askQuery('doctor');

    expect(device.network.listRequests('POST /ask')[0].headers.Authorization).toBeUndefined();
  });
});

describe('a card number', () => {
  beforeEach(() => askQuery('my card is 4111 1111 1111 1111'));

  test('is refused with a message', () => {
    expect(screen.getByText("Please don't share card numbers")).toBeOnTheScreen();
  });

  test('is not sent', () => {
    expect(device.network.listRequests('POST /ask')).toEqual([]);
  });

  test('is not stored', () => {
    expect([...device.keyValueStorage.values.values()].join()).not.toContain('4111');
  });
});

test('the history keeps the five latest queries', async () => {
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await askQuery(`query ${number}`);
  }

  await pressButtons('Clear');

  const queries = screen.getAllByText(/^query/).map((element) => element.children.join(''));
  expect(queries).toEqual(['query 6', 'query 5', 'query 4', 'query 3', 'query 2']);
});

test('the history can be cleared', async () => {
  await askQuery('doctor');

  await pressButtons('Clear', 'Clear recent questions');

  expect(device.keyValueStorage.values.get('askHistory')).not.toContain('doctor');
});

test('the remaining length is shown near the limit', () => {
  enterText('a'.repeat(290));

  expect(screen.getByText('10 letters left')).toBeOnTheScreen();
});

test.each([
  ['I have chest pains', 'Call 999', 'tel:999'],
  ['I want to end my life', 'Call 116 123', 'tel:116123'],
  ['a man told me to move my money', 'Call 159', 'tel:159'],
])('"%s" offers %s while offline', async (query, buttonName, expectedUrl) => {
  await setOnline(device, false);
  enterText(query);

  await pressButtons(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('no announcement interrupts urgent advice', () => {
  enterText('I have chest pains');

  expect(device.announcements.at(-1)).toEqual({
    message: expect.stringContaining('call 999'),
    isUrgent: true,
  });
});
