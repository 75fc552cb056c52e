import { signOut } from '../../src/store/actions/endSession';
import {
  getMemberGuides,
  saveGuide,
  saveProgress,
  unsaveGuide,
} from '../../src/store/actions/memberGuides';
import { updateSettings } from '../../src/store/actions/settings';
import { buildGuide } from '../support/builders';
import { createDevice, FakeDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import {
  flushPromises,
  launchMemberRuntime,
  launchRuntime,
  reconnectDevice,
} from '../support/runtime';

const DAY_MS = 24 * 60 * 60 * 1000;
const OTHER_PHONE_E164 = '+447700900456';
const guide = buildGuide();

let device;
let server;
let runtime;

async function moveToStep(targetRuntime, stepIndex) {
  saveProgress(targetRuntime, guide, stepIndex, 'in_progress');
  await flushPromises();
}

function getServerStep() {
  return server.getAccount().progress[guide.id]?.currentStep;
}

beforeEach(async () => {
  device = createDevice(guide);
  server = device.server;
  runtime = await launchMemberRuntime(device);
});

test('save, unsave and save while offline sends one save', async () => {
  device.network.setOnline(false);
  saveGuide(runtime, guide);
  unsaveGuide(runtime, guide.id);
  saveGuide(runtime, guide);

  await reconnectDevice(device);

  const requests = device.network.requests.filter(({ url }) => url.startsWith('/saved/'));
  expect(requests.map(({ route }) => route)).toEqual(['PUT /saved/freeze-card']);
});

test('a save whose response was lost can still be undone', async () => {
  device.network.dropResponses('PUT /saved');
  saveGuide(runtime, guide);
  await flushPromises();

  unsaveGuide(runtime, guide.id);
  await reconnectDevice(device);

  expect(server.getAccount().saved).toEqual({});
});

test('a write whose response was lost is acknowledged by the retry', async () => {
  device.network.dropResponses('PUT /progress');
  await moveToStep(runtime, 3);

  await reconnectDevice(device);

  expect(runtime.stores.pendingChanges.getState().changes).toEqual([]);
  expect(getServerStep()).toBe(3);
});

test('a server error is retried after a delay', async () => {
  device.network.stubResponses('PUT', buildErrorResponse(503, 'service_unavailable'));
  await moveToStep(runtime, 3);
  device.network.clearFaults();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(getServerStep()).toBe(3);
});

test('a permanently rejected change blocks no other', async () => {
  saveGuide(runtime, buildGuide({ slug: 'withdrawn' }));

  await moveToStep(runtime, 3);

  expect(getServerStep()).toBe(3);
});

describe('a second device', () => {
  test('downloads the saved guides', async () => {
    saveGuide(runtime, guide);
    const otherDevice = new FakeDevice(server);

    await launchMemberRuntime(otherDevice);

    expect(otherDevice.imageStorage.countStepImages(guide.slug)).toBe(6);
  });

  test('adopts the later progress after sending an older write', async () => {
    const otherDevice = new FakeDevice(server);
    const otherRuntime = await launchMemberRuntime(otherDevice);
    otherDevice.network.setOnline(false);
    await moveToStep(otherRuntime, 2);
    await jest.advanceTimersByTimeAsync(1_000);
    await moveToStep(runtime, 5);

    await reconnectDevice(otherDevice);

    expect(getMemberGuides(otherRuntime).progressRecords).toMatchObject([{ currentStep: 5 }]);
  });
});

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('a write from a clock that is a day %s', (_description, offsetMs) => {
  beforeEach(async () => {
    await moveToStep(runtime, 2);
    jest.setSystemTime(Date.now() + offsetMs);
    saveProgress(runtime, guide, 3, 'in_progress');
    // The server keeps the correct time.
    jest.setSystemTime(Date.now() - offsetMs);
    await jest.advanceTimersByTimeAsync(1_000);
  });

  test('is stored', () => {
    expect(getServerStep()).toBe(3);
  });

  test('blocks no later write from another device', async () => {
    await moveToStep(await launchMemberRuntime(new FakeDevice(server)), 4);

    expect(getServerStep()).toBe(4);
  });
});

describe('changes that are pending when the token is revoked', () => {
  beforeEach(async () => {
    server.accountsByToken.clear();
    await moveToStep(runtime, 3);
  });

  test('are sent when the same member signs in', async () => {
    await launchMemberRuntime(device);

    expect(getServerStep()).toBe(3);
  });

  test("never reach another member's account", async () => {
    await launchMemberRuntime(device, OTHER_PHONE_E164);

    expect(server.getAccount(OTHER_PHONE_E164).progress).toEqual({});
  });
});

test('a response that arrives after sign-out is discarded', async () => {
  device.network.delayResponses('GET /progress', 1_000);
  await moveToStep(runtime, 3);

  await signOut(runtime);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getMemberGuides(runtime).progressRecords).toEqual([]);
});

test('a keychain exception does not end the session', async () => {
  device.tokenStorage.isLocked = true;

  const { stores } = await launchRuntime(device);

  expect(stores.session.getState().member).not.toBeNull();
});

test('a token that survived a reinstall is deleted', async () => {
  device.keyValueStorage.values.clear();

  await launchRuntime(device);

  expect(device.tokenStorage.token).toBeNull();
});

test("at sign-in, non-default device settings win and the account's fill the rest", async () => {
  Object.assign(server.getAccount().member, { statsEnabled: false, textBoost: 'large' });
  const otherDevice = new FakeDevice(server);
  updateSettings(await launchRuntime(otherDevice), { textBoost: 'xlarge' });

  const { stores } = await launchMemberRuntime(otherDevice);

  expect(stores.settings.getState()).toMatchObject({ statsEnabled: false, textBoost: 'xlarge' });
});

test('an older cached version does not overwrite progress in a newer one', async () => {
  saveProgress(runtime, { ...guide, version: 2 }, 5, 'in_progress');

  await moveToStep(runtime, 1);

  expect(getServerStep()).toBe(5);
});
