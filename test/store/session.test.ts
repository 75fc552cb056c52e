import { buildGuide } from '../support/builders';
import { createDevice, FakeDevice } from '../support/FakeDevice';
import { expectLoggedError } from '../support/loggedErrors';
import {
  flushPromises,
  getMemberGuides,
  launchMemberStores,
  launchStores,
  reconnectDevice,
} from '../support/stores';

const OTHER_PHONE_E164 = '+447700900456';
const guide = buildGuide();

let device;
let server;
let stores;

beforeEach(async () => {
  device = createDevice(guide);
  server = device.server;
  stores = await launchMemberStores(device);
});

describe('changes that are pending when the token is revoked', () => {
  beforeEach(async () => {
    server.accountsByToken.clear();
    stores.memberGuides.getState().moveToStep(guide, 3);
    await flushPromises();
  });

  test('are sent when the same member signs in', async () => {
    await launchMemberStores(device);

    expect(server.getAccount().progress[guide.id].currentStep).toBe(3);
  });

  test("never reach another member's account", async () => {
    await launchMemberStores(device, OTHER_PHONE_E164);

    expect(server.getAccount(OTHER_PHONE_E164).progress).toEqual({});
  });
});

test('a response that arrives after sign-out is discarded', async () => {
  device.network.delayResponses('PUT /progress', 1_000);
  stores.memberGuides.getState().moveToStep(guide, 3);
  await flushPromises();

  stores.session.getState().signOut();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getMemberGuides(stores).progressRecords).toEqual([]);
});

test.each([
  ['on reconnect', reconnectDevice],
  ['at the next launch', launchStores],
])('a token signed out while offline is revoked %s', async (_description, resumeDevice) => {
  device.network.setOnline(false);
  stores.session.getState().signOut();
  await flushPromises();
  device.network.isOnline = true;

  await resumeDevice(device);

  expect(server.accountsByToken.size).toBe(0);
});

test('a keychain exception does not end the session', async () => {
  device.secureStorage.readFailureCounts.set('sessionToken', Infinity);

  const { session } = await launchStores(device);

  expect(session.getState().member).not.toBeNull();
  expectLoggedError(/key sessionToken/);
});

test('a failed keychain write is retried', async () => {
  const otherDevice = new FakeDevice(server);
  otherDevice.secureStorage.isFull = true;
  await launchMemberStores(otherDevice);
  otherDevice.secureStorage.isFull = false;

  await jest.advanceTimersByTimeAsync(2_000);

  expect(otherDevice.getStoredToken()).not.toBeNull();
  expectLoggedError(/Writing storage keys sessionToken/);
});

test('a token that survived a reinstall is deleted', async () => {
  device.keyValueStorage.values.clear();

  await launchStores(device);

  expect(device.getStoredToken()).toBeNull();
});

test("a text size kept from the last session does not replace the account's", async () => {
  stores.settings.getState().changeAccountSettings({ textBoost: 'large' });
  await flushPromises();
  stores.session.getState().signOut();
  await flushPromises();
  server.getAccount().member.textBoost = 'xlarge';

  const { settings } = await launchMemberStores(device);

  expect(settings.getState().textBoost).toBe('xlarge');
});

test('a reconnect during a fetch causes another fetch', async () => {
  device.network.delayResponses('GET /account', 1_000);
  const { settings } = await launchStores(device);
  server.getAccount().member.statsEnabled = false;

  await reconnectDevice(device);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(settings.getState().statsEnabled).toBe(false);
});

test("at sign-in, non-default device settings win and the account's fill the rest", async () => {
  Object.assign(server.getAccount().member, { statsEnabled: false, textBoost: 'large' });
  const otherDevice = new FakeDevice(server);
  (await launchStores(otherDevice)).settings
    .getState()
    .changeAccountSettings({ textBoost: 'xlarge' });
  await flushPromises();

  const { settings } = await launchMemberStores(otherDevice);

  expect(settings.getState()).toMatchObject({ statsEnabled: false, textBoost: 'xlarge' });
});
