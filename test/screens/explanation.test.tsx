import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../support/FakeServer';
import { advanceTime, pressButtons } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

test("shows the assistant's rewording", async () => {
  const { server } = await renderStepScreen();
  server.explanation = 'A rewording.';

  await pressButtons('Explain differently');

  expect(screen.getByText('A rewording.')).toBeOnTheScreen();
});

test.each([
  ['null', { data: { text: null } }],
  ['an error', buildErrorResponse(503, 'assistant_unavailable')],
])('shows altText when the response is %s', async (_description, response) => {
  const { network } = await renderStepScreen();
  network.stubResponses('POST /explain', response);

  await pressButtons('Explain differently');

  expect(screen.getByText('Alternative 1.')).toBeOnTheScreen();
});

test.each([2_000, 10_000])(
  'shows altText %d ms into a request that takes 3 s',
  async (elapsedMs) => {
    const { network, server } = await renderStepScreen();
    server.explanation = 'A late rewording.';
    network.delayResponses('POST /explain', 3_000);
    await pressButtons('Explain differently');

    await advanceTime(elapsedMs);

    expect(screen.getByText('Alternative 1.')).toBeOnTheScreen();
  },
);

test('can be read aloud', async () => {
  const { speechEngine } = await renderStepScreen();

  await pressButtons('Explain differently', 'Read aloud');

  expect(speechEngine.utterance.text).toBe('Alternative 1.');
});
