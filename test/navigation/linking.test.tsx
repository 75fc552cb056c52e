import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice, LINK_ORIGIN } from '../support/FakeDevice';
import { getHeading, openLink, pressButtons } from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';

test.each(['', '/', '?utm_source=message', '/?slug=other', '.', '),', '%E2%80%9D'])(
  'a cold start opens the overview of a link ending in "%s"',
  async (suffix) => {
    await renderApp(createDevice(), GUIDE_PATH + suffix);

    expect(getHeading('Freeze a lost card')).toBeOnTheScreen();
  },
);

test('a cold start puts Home beneath the overview', async () => {
  await renderApp(createDevice(), GUIDE_PATH);

  await pressButtons('Back');

  expect(getHeading('Topics')).toBeOnTheScreen();
});

test.each([`${LINK_ORIGIN}/g/other`, 'tapalong://g/other', 'https://Tapalong.test/G/Other.'])(
  '%s opens the overview while another guide is open',
  async (url) => {
    await renderStepScreen(
      createDevice(buildGuide(), buildGuide({ slug: 'other', title: 'Other' })),
    );

    await openLink(url);

    expect(getHeading('Other')).toBeOnTheScreen();
  },
);

test('a link opened during a step puts Home beneath the overview', async () => {
  await renderStepScreen();
  await openLink(LINK_ORIGIN + GUIDE_PATH);

  await pressButtons('Back');

  expect(getHeading('Topics')).toBeOnTheScreen();
});

test('an unknown guide is reported as unavailable', async () => {
  await renderApp(createDevice(), '/g/unknown');

  expect(getHeading('This guide is no longer available')).toBeOnTheScreen();
});

test('an unreachable guide is reported as offline', async () => {
  const device = createDevice();
  device.network.setOnline(false);

  await renderApp(device, '/g/unknown');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});
