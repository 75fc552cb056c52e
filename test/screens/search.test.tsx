import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGuide, buildOrganisation, buildSuggestion } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import {
  advanceTime,
  askQuery,
  enterText,
  getButton,
  getHeading,
  pressButtons,
  setOnline,
} from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderMemberApp } from '../support/renderApp';

const PHONE_NAMES = { android: 'Android', ios: 'iPhone' };

let device;

beforeEach(async () => {
  const platformGuides = ['android', 'ios'].map((platform) =>
    buildGuide({
      slug: platform,
      title: 'Bigger text',
      platform,
      organisation: buildOrganisation(PHONE_NAMES[platform]),
    }),
  );
  const balanceGuides = ['Barclays', 'Halifax'].map((name) =>
    buildGuide({
      slug: name.toLowerCase(),
      title: 'See your balance',
      organisation: buildOrganisation(name),
    }),
  );
  // Opening the first guide caches it.
  device = await renderMemberApp(
    createDevice(buildGuide(), ...platformGuides, ...balanceGuides),
    GUIDE_PATH,
  );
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
    enterText('barclays');

    expect(device.announcements.at(-1).message).toBe('2 guides found');
  });

  test('cover only cached guides while offline', async () => {
    await setOnline(device, false);

    enterText('barclays');

    expect(screen.getAllByRole('button', { name: /, Barclays$/ })).toHaveLength(1);
  });

  test('have one card for a task at several organisations', () => {
    enterText('balance');

    expect(getButton(/^See your balance/)).toHaveAccessibleName(
      'See your balance, Choose your bank',
    );
  });

  test('stay under their own heading when Ask has no answer', async () => {
    await askQuery('freeze');

    expect(screen.root).toHaveTextContent(
      /couldn't find a guide for that.*Guides with these wordsFreeze a lost card/,
    );
  });

  test('stay beside the message when Ask fails', async () => {
    device.network.stubResponses('POST /ask', buildErrorResponse(503, 'assistant_unavailable'));

    await askQuery('freeze');

    expect(screen.getByText(/Ask is not working/)).toBeOnTheScreen();
    expect(getButton(/^Freeze a lost card/)).toBeOnTheScreen();
  });
});

describe('Ask', () => {
  test("suggests only the guide for the device's kind of phone, with its reason", async () => {
    device.server.suggestions = [buildSuggestion(['android', 'ios'])];

    await askQuery('too small');

    expect(getButton(/^Bigger text/)).toHaveAccessibleName(
      `Bigger text, ${PHONE_NAMES[Platform.OS]}, A reason.`,
    );
  });

  test('suggests the guide for a named phone on any device', async () => {
    device.server.suggestions = [buildSuggestion(['ios'], { isOrganisationNamed: true })];

    await askQuery('too small on her iPhone');

    expect(getButton('Bigger text, iPhone, A reason.')).toBeOnTheScreen();
  });

  test.each([
    ['Halifax', /We are not Halifax/],
    ['Mine is not here', /Ring them on the number on your card/],
  ])('for a task at several banks, choosing %s shows %s', async (buttonName, expectedText) => {
    device.server.suggestions = [buildSuggestion(['barclays', 'halifax'])];
    await askQuery('how much have I got');

    await pressButtons(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is sent a common query when that is pressed', async () => {
    await pressButtons('See a doctor');

    expect(device.network.listRequests('POST /ask')[0].body).toEqual({ text: 'See a doctor' });
  });

  test('reports an unloaded catalogue as an error', async () => {
    const otherDevice = createDevice();
    otherDevice.network.stubResponses('GET /catalogue', buildErrorResponse(500, 'server_error'));
    await renderApp(otherDevice);
    await pressButtons('What do you need help with?');

    await askQuery('freeze');

    expect(screen.getByText(/could not load the list of guides/)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn't find a guide/)).toBeNull();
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

test('the remaining length is shown near the limit', () => {
  enterText('a'.repeat(290));

  expect(screen.getByText('10 letters left')).toBeOnTheScreen();
});
