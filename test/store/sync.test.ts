import { buildGuide, buildProgress } from '../support/builders';
import { createDevice, FakeDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import { expectLoggedError } from '../support/loggedErrors';
import {
  flushPromises,
  getMemberGuides,
  launchMemberStores,
  launchStores,
  reconnectDevice,
} from '../support/stores';

const DAY_MS = 24 * 60 * 60 * 1000;
const guide = buildGuide();
const guideEntry = { guide, organisation: guide.organisation };

let device;
let server;
let stores;
let actions;

async function moveToStep(stepIndex) {
  actions.moveToStep(guide, stepIndex);
  await flushPromises();
}

function getServerStep() {
  return server.getAccount().progress[guide.id]?.currentStep;
}

function getLastRequest(route) {
  return device.network.listRequests(route).at(-1);
}

beforeEach(async () => {
  device = createDevice(guide);
  server = device.server;
  stores = await launchMemberStores(device);
  actions = stores.memberGuides.getState();
});

test('save, unsave and save while offline sends one save', async () => {
  device.network.setOnline(false);
  actions.saveGuide(guideEntry);
  actions.unsaveGuide(guide.id);
  actions.saveGuide(guideEntry);

  await reconnectDevice(device);

  const requests = device.network.requests.filter(({ url }) => url.startsWith('/saved/'));
  expect(requests.map(({ route }) => route)).toEqual(['PUT /saved/freeze-card']);
});

test('a save whose response was lost can still be undone', async () => {
  device.network.dropResponses('PUT /saved');
  actions.saveGuide(guideEntry);
  await flushPromises();

  actions.unsaveGuide(guide.id);
  await reconnectDevice(device);

  expect(server.getAccount().saved).toEqual({});
});

test('a write whose response was lost is acknowledged by the retry', async () => {
  device.network.dropResponses('PUT /progress');
  await moveToStep(3);

  await reconnectDevice(device);

  expect(stores.memberGuides.getState().pendingChanges).toEqual([]);
  expect(getServerStep()).toBe(3);
});

test('a server error is retried after a delay', async () => {
  device.network.stubResponses('PUT', buildErrorResponse(503, 'service_unavailable'));
  await moveToStep(3);
  device.network.clearFaults();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(getServerStep()).toBe(3);
});

test('a permanently rejected change is dropped', async () => {
  actions.saveGuide({ ...guideEntry, guide: buildGuide({ slug: 'unknown' }) });

  await flushPromises();

  expect(stores.memberGuides.getState().pendingChanges).toEqual([]);
  expectLoggedError(/permanently rejected/);
});

describe('a change that keeps getting status 500', () => {
  beforeEach(async () => {
    device.network.stubResponses('PUT /saved', buildErrorResponse(500, 'server_error'));
    actions.saveGuide(guideEntry);
    await flushPromises();
  });

  test('blocks no later change', async () => {
    await moveToStep(3);

    expect(getServerStep()).toBe(3);
  });

  test("does not block fetching the account's state", async () => {
    server.getAccount().member.textBoost = 'large';

    const { settings } = await launchStores(device);

    expect(settings.getState().textBoost).toBe('large');
  });
});

test('progress made offline is sent while its guide is unpublished', async () => {
  device.network.setOnline(false);
  await moveToStep(5);
  server.guides = [];

  await reconnectDevice(device);

  expect(getServerStep()).toBe(5);
});

test('a second device downloads the saved guides', async () => {
  actions.saveGuide(guideEntry);
  const otherDevice = new FakeDevice(server);

  await launchMemberStores(otherDevice);

  expect(otherDevice.imageStorage.countStepImages(guide.slug)).toBe(6);
});

test('the record that wins on the server replaces the local one', async () => {
  device.network.stubResponses('PUT /progress', { data: buildProgress({ currentStep: 5 }) });

  await moveToStep(2);

  expect(getMemberGuides(stores).progressRecords).toMatchObject([{ currentStep: 5 }]);
});

test('a write sends the updatedAt of the last fetched record as baseUpdatedAt', async () => {
  server.getAccount().progress[guide.id] = buildProgress({ updatedAt: '2027-02-03T00:00:00.000Z' });
  await reconnectDevice(device);

  await moveToStep(4);

  expect(getLastRequest('PUT /progress').body.baseUpdatedAt).toBe('2027-02-03T00:00:00.000Z');
});

test('each setting is sent with its own ageMs', async () => {
  const { changeAccountSettings } = stores.settings.getState();
  device.network.setOnline(false);
  changeAccountSettings({ statsEnabled: true });
  await jest.advanceTimersByTimeAsync(5_000);
  changeAccountSettings({ textBoost: 'large' });

  await reconnectDevice(device);

  expect(device.network.listRequests('PATCH /account')).toMatchObject([
    { body: { statsEnabled: true }, params: { ageMs: 5_000 } },
    { body: { textBoost: 'large' }, params: { ageMs: 0 } },
  ]);
});

test('an offline restart is sent with the steps that followed it', async () => {
  await moveToStep(5);
  device.network.setOnline(false);
  actions.removeProgress(guide.id);
  await moveToStep(1);
  await jest.advanceTimersByTimeAsync(5_000);
  await moveToStep(2);

  await reconnectDevice(device);

  expect(getLastRequest('PUT /progress').body).toMatchObject({
    currentStep: 2,
    restartAgeMs: 5_000,
  });
});

test('updatedAt does not decrease when the clock is set back', async () => {
  await moveToStep(2);
  const { updatedAt } = getLastRequest('PUT /progress').body;
  jest.setSystemTime(Date.now() - DAY_MS);

  await moveToStep(3);

  expect(getLastRequest('PUT /progress').body).toMatchObject({ currentStep: 3, updatedAt });
});

test('progress is sent even if the stored record has a higher guideVersion', async () => {
  server.getAccount().progress[guide.id] = buildProgress({ guideVersion: 9 });
  await reconnectDevice(device);

  await moveToStep(2);

  expect(getServerStep()).toBe(2);
});

test('a programming error in a request is logged', async () => {
  device.network.interceptorsByRoute.set('PUT', () => {
    throw new TypeError('A defect');
  });

  await moveToStep(2);

  expectLoggedError(/Syncing the account failed: TypeError: A defect/);
});

test('a successful response corrects a stale offline state', async () => {
  stores.connection.getState().setOnline(false);

  await moveToStep(2);

  expect(stores.connection.getState().isOnline).toBe(true);
});
