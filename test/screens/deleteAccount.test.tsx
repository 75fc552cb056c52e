import { screen } from '@testing-library/react-native';

import { DELETION_SETTLE_MS } from '../../src/store/session.store';
import { FakeDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import {
  advanceTime,
  enterText,
  getSwitch,
  pressButtons,
  pressControl,
  setOnline,
} from '../support/interactions';
import { OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';
import { launchMemberStores } from '../support/stores';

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
  await pressControl(getSwitch('Usage statistics'));

  await submitDeletion();
  await pressButtons('Settings');

  expect(getSwitch('Usage statistics')).not.toBeChecked();
});

test('says that nothing was deleted while offline', async () => {
  await setOnline(device, false);

  await submitDeletion();

  expect(screen.getByText(`${OFFLINE_MESSAGE} Nothing has been deleted.`)).toBeOnTheScreen();
});

describe('after a lost response', () => {
  beforeEach(async () => {
    device.network.dropResponses('');
    await submitDeletion();
    device.network.clearFaults();
  });

  test('the device is not yet cleared', () => {
    expect(device.getStoredToken()).not.toBeNull();
  });

  test('a retry reports the deletion', async () => {
    await pressButtons('Close my account');

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });

  test('Keep my account leads to Settings with a notice', async () => {
    await pressButtons('Keep my account');

    expect(screen.getByText(/do not know yet whether your account was closed/)).toBeOnTheScreen();
  });

  test('the deletion is reported as soon as a request succeeds', async () => {
    await pressButtons('Keep my account');

    await advanceTime(2_000);

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });

  test('the next launch reports the deletion', async () => {
    await renderApp(device);

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });
});

test('says that nothing was deleted after a server error', async () => {
  device.network.stubResponses('DELETE /account', buildErrorResponse(503, 'service_unavailable'));

  await submitDeletion();

  await advanceTime(DELETION_SETTLE_MS);

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

test('reports a deletion that commits after its request timed out', async () => {
  device.network.stubResponses('DELETE /account', buildErrorResponse(503, 'service_unavailable'));
  await submitDeletion();
  device.network.forwardRequest(device.network.listRequests('DELETE /account')[0]);

  await advanceTime(DELETION_SETTLE_MS);

  expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
});

describe('on a second device', () => {
  let otherDevice;

  beforeEach(async () => {
    otherDevice = new FakeDevice(device.server);
    (await launchMemberStores(otherDevice)).askHistory.getState().addQuery('my knee hurts', []);
    await submitDeletion();
    await renderApp(otherDevice);
  });

  test('the account is reported as closed', () => {
    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });

  test('the Ask history is deleted', () => {
    expect(otherDevice.keyValueStorage.values.get('askHistory')).not.toContain('knee');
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
