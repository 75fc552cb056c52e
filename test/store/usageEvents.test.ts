import { MAX_QUEUED_EVENT_COUNT } from '../../src/store/usageEvents.store';
import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { pressButtons } from '../support/interactions';
import { expectLoggedError } from '../support/loggedErrors';
import { renderStepScreen } from '../support/renderApp';
import {
  flushPromises,
  launchMemberStores,
  launchStores,
  reconnectDevice,
} from '../support/stores';

const EVENT = { name: 'guide_viewed', guideId: 'freeze-card' };

let device;

function recordEvent(stores) {
  stores.usageEvents.getState().recordEvent(EVENT);
}

beforeEach(() => {
  device = createDevice(buildGuide({ stepCount: 1 }));
});

test('following a guide records each event once', async () => {
  await renderStepScreen(device);

  await pressButtons(
    'Explain differently',
    'Back to the step',
    'I’m stuck',
    /^My screen looks different/,
    'None of these',
    'Back to the step',
    'Finish',
  );

  expect(device.server.events.map((event) => event.name)).toEqual([
    'guide_viewed',
    'guide_started',
    'step_viewed',
    'explanation_opened',
    'screen_mismatch_reported',
    'guide_finished',
  ]);
});

test("a member's event carries no token or identifier", async () => {
  recordEvent(await launchMemberStores(device));
  await flushPromises();

  const [{ body, headers }] = device.network.listRequests('POST /events');
  expect(body).toEqual({ ...EVENT, at: expect.any(String) });
  expect(headers.Authorization).toBeUndefined();
});

test('nothing is queued while statistics are off', async () => {
  const stores = await launchStores(device);
  stores.settings.getState().changeAccountSettings({ statsEnabled: false });

  recordEvent(stores);

  expect(stores.usageEvents.getState().events).toEqual([]);
});

test('switching statistics off empties the queue', async () => {
  const stores = await launchStores(device);
  device.network.setOnline(false);
  recordEvent(stores);

  stores.settings.getState().changeAccountSettings({ statsEnabled: false });

  expect(stores.usageEvents.getState().events).toEqual([]);
});

test('nothing is sent if the stored choice is unreadable', async () => {
  device.keyValueStorage.values.set('settings', '{');

  recordEvent(await launchStores(device));
  await flushPromises();

  expect(device.server.events).toEqual([]);
  expectLoggedError(/key settings is corrupt/);
});

test.each([
  ['launch', launchStores],
  ['reconnect', reconnectDevice],
])(
  'nothing is sent at %s after statistics were switched off on another device',
  async (_trigger, resumeDevice) => {
    const stores = await launchMemberStores(device);
    device.network.setOnline(false);
    recordEvent(stores);
    await flushPromises();
    device.server.getAccount().member.statsEnabled = false;
    device.network.isOnline = true;

    await resumeDevice(device);

    expect(device.server.events).toEqual([]);
  },
);

test('an event whose response was lost is not sent again', async () => {
  device.network.dropResponses('POST /events');
  recordEvent(await launchStores(device));
  await flushPromises();

  await reconnectDevice(device);

  expect(device.server.events).toHaveLength(1);
});

test('the queue is bounded', async () => {
  const stores = await launchStores(device);
  device.network.setOnline(false);
  for (let count = 0; count <= MAX_QUEUED_EVENT_COUNT; count += 1) {
    recordEvent(stores);
  }

  await reconnectDevice(device);

  expect(device.server.events).toHaveLength(MAX_QUEUED_EVENT_COUNT);
});
