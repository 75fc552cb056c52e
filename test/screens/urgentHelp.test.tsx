import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildGuide, buildSuggestion } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { askQuery, enterText, getButton, pressButtons, setOnline } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await renderApp(
    createDevice(buildGuide(), buildGuide({ slug: 'barclays', title: 'See your balance' })),
  );
  await pressButtons('What do you need help with?');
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
