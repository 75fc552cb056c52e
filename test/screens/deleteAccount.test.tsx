import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../support/FakeServer';
import { enterText, pressButtons, pressControl, setOnline } from '../support/interactions';
import { OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';

let device;

async function submitDeletion(confirmation = 'CLOSE') {
  await pressButtons('Close my account');
  enterText(confirmation);
  await pressButtons('Close my account');
}

beforeEach(async () => {
  device = await renderStepScreen();
  await pressButtons('Back', 'Save', 'Back', 'Settings');
});

test.each([
  ['CLOSE', 0],
  [' close ', 0],
  ['', 1],
  ['CLOSED', 1],
])('confirming with "%s" leaves %d accounts', async (confirmation, expectedCount) => {
  await submitDeletion(confirmation);

  expect(device.server.accountsByPhone.size).toBe(expectedCount);
});

test("returns to Home without the member's lists", async () => {
  await submitDeletion();

  expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  expect(screen.queryByText(/Saved guides|Carry on where/)).toBeNull();
});

test('deletes the image files', async () => {
  await submitDeletion();

  expect(device.imageStorage.countStepImages('freeze-card')).toBe(0);
});

test('keeps a statistics opt-out', async () => {
  await pressControl(screen.getByRole('switch'));

  await submitDeletion();
  await pressButtons('Settings');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('says that nothing was deleted while offline', async () => {
  await setOnline(device, false);

  await submitDeletion();

  expect(screen.getByText(`${OFFLINE_MESSAGE} Nothing has been deleted.`)).toBeOnTheScreen();
});

describe('after a lost response', () => {
  beforeEach(async () => {
    device.network.dropResponses('DELETE /account');
    await submitDeletion();
    device.network.clearFaults();
  });

  test('the device is not yet cleared', () => {
    expect(device.tokenStorage.token).not.toBeNull();
  });

  test('a retry reports the deletion', async () => {
    await pressButtons('Close my account');

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });

  test('the next launch reports the deletion', async () => {
    await renderApp(device);

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });
});

test('a revocation long after a failed deletion is not reported as a deletion', async () => {
  device.network.stubResponses('DELETE /account', buildErrorResponse(503, 'service_unavailable'));
  await submitDeletion();
  await renderApp(device);
  device.server.accountsByToken.clear();

  await renderApp(device);

  expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();
});
