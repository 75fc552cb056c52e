import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGuide, buildGuides, buildOrganisation, buildProgress } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import { advanceTime, getButton, pressButtons, setOnline } from '../support/interactions';
import { OFFLINE_MESSAGE, renderApp, renderMemberApp } from '../support/renderApp';

test('a visitor browses from Home to an overview without signing in', async () => {
  await renderApp();

  await pressButtons(
    'Banking',
    'Barclays, 1 guide',
    'Freeze a lost card, 6 steps · About 3 minutes',
  );

  expect(getButton('Start')).toBeOnTheScreen();
});

test('Organisation shows the independence note from its record', async () => {
  await renderApp();

  await pressButtons(/^Barclays/);

  expect(screen.getByText('We are not Barclays. Tapalong is independent.')).toBeOnTheScreen();
});

test("Topic lists the organisation for the device's platform first", async () => {
  const guides = ['android', 'ios'].map((platform) =>
    buildGuide({ slug: platform, platform, organisation: buildOrganisation(platform) }),
  );
  await renderApp(createDevice(...guides));

  await pressButtons('Banking');

  const [firstCard] = screen.getAllByRole('button', { name: /1 guide/ });
  expect(firstCard).toHaveAccessibleName(`${Platform.OS}, 1 guide`);
});

test('Organisation renders only part of a list of 400 guides', async () => {
  await renderApp(createDevice(...buildGuides(400)));

  await pressButtons(/^Barclays/);

  expect(screen.getAllByText(/^Guide \d+$/).length).toBeLessThan(30);
});

test('Organisation groups guides under sections in sortOrder', async () => {
  const guides = [
    buildGuide({ slug: 'a', title: 'Guide A', section: 'Section 2', sortOrder: 20 }),
    buildGuide({ slug: 'b', title: 'Guide B', section: 'Section 1', sortOrder: 30 }),
    buildGuide({ slug: 'c', title: 'Guide C', section: 'Section 1', sortOrder: 10 }),
  ];
  await renderApp(createDevice(...guides));

  await pressButtons(/^Barclays/);

  const texts = screen
    .getAllByText(/^(Section|Guide) \w$/)
    .map((element) => element.children.join(''));
  expect(texts).toEqual(['Section 1', 'Guide C', 'Guide B', 'Section 2', 'Guide A']);
});

describe('with five guides in progress', () => {
  let device;

  beforeEach(async () => {
    device = createDevice(...buildGuides(5));
    for (const { id, title } of device.server.guides) {
      device.server.getAccount().progress[id] = buildProgress({ guideId: id, guideTitle: title });
    }
    await renderMemberApp(device);
  });

  test('Home shows one', () => {
    expect(screen.getAllByText(/^Guide \d+$/)).toHaveLength(1);
  });

  test('the full list can remove one', async () => {
    await pressButtons('See all 5 started guides', 'Remove Guide 2', 'Yes, remove it');

    expect(device.server.getAccount().progress).not.toHaveProperty('guide-2');
  });
});

test('Home renders a cached catalogue while every request is pending', async () => {
  const device = await renderMemberApp();
  device.network.delayResponses('', 60_000);

  await renderApp(device);

  expect(getButton('Banking')).toBeOnTheScreen();
});

describe('Home without a cached catalogue', () => {
  test.each([
    [7_999, 'Just a moment…'],
    [8_000, OFFLINE_MESSAGE],
  ])('after %d ms without a response shows "%s"', async (elapsedMs, expectedText) => {
    const device = createDevice();
    device.network.delayResponses('GET /catalogue', 60_000);
    await renderApp(device);

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('loads on reconnect', async () => {
    const device = createDevice();
    device.network.setOnline(false);
    await renderApp(device);

    await setOnline(device, true);

    expect(getButton('Banking')).toBeOnTheScreen();
  });

  test('loads when Try again is pressed after a server error', async () => {
    const device = createDevice();
    device.network.stubResponses('GET /catalogue', buildErrorResponse(503, 'service_unavailable'));
    await renderApp(device);
    device.network.clearFaults();

    await pressButtons('Try again');

    expect(getButton('Banking')).toBeOnTheScreen();
  });
});
