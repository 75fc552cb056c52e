import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildGuide, buildOrganisation, buildSuggestion } from '../support/builders';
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
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderMemberApp } from '../support/renderApp';

const PHONE_NAMES = { android: 'Android', ios: 'iPhone' };

let device;

async function askQuery(text) {
  enterText(text);
  await pressButtons('Ask');
}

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

describe.each([
  ['my card is 4111 1111 1111 1111', "Please don't share card numbers"],
  ['my PIN is 4111', "Please don't share your PIN or bank details"],
])('the query "%s"', (query, expectedMessage) => {
  beforeEach(() => askQuery(query));

  test('is refused with a message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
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

describe.each(['my password is wrong', 'I want to end my life'])('the query "%s"', (query) => {
  beforeEach(() => askQuery(query));

  test('is sent', () => {
    expect(device.network.listRequests('POST /ask')).toHaveLength(1);
  });

  test('is not stored', () => {
    expect([...device.keyValueStorage.values.values()].join()).not.toContain(query);
  });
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
  ['I have run out of insulin', 'Call 111', 'tel:111'],
  ['I want to end my life', 'Call 116 123', 'tel:116123'],
  ['a man told me to move my money', 'Call 159', 'tel:159'],
])('"%s" offers %s while offline', async (query, buttonName, expectedUrl) => {
  await setOnline(device, false);
  enterText(query);

  await pressButtons(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('Urgent help gives all four numbers while offline', async () => {
  await setOnline(device, false);

  await pressButtons('Urgent help');

  for (const phoneNumber of ['999', '111', '159', '116 123']) {
    expect(getButton(`Call ${phoneNumber}`)).toBeOnTheScreen();
  }
});

test('a suggestion that works against urgent advice is not shown', async () => {
  device.server.suggestions = [buildSuggestion(['barclays']), buildSuggestion(['freeze-card'])];

  await askQuery('a man told me to move my money');

  expect(screen.queryByText('See your balance')).toBeNull();
  expect(getButton(/^Freeze a lost card/)).toBeOnTheScreen();
});

test('no announcement interrupts urgent advice', () => {
  enterText('I have chest pains');

  expect(device.announcements.at(-1)).toEqual({
    message: expect.stringContaining('call 999'),
    isUrgent: true,
  });
});
