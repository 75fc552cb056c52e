import { updateSettings } from '../../src/store/actions/settings';
import { MAX_QUEUED_EVENT_COUNT, recordUsageEvent } from '../../src/store/actions/usageEvents';
import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { pressButtons } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';
import {
  flushPromises,
  launchMemberRuntime,
  launchRuntime,
  reconnectDevice,
} from '../support/runtime';

const EVENT = { name: 'guide_viewed', guideId: 'freeze-card' };

let device;

beforeEach(() => {
  device = createDevice(buildGuide({ stepCount: 1 }));
});

test('following a guide records each event once', async () => {
  await renderStepScreen(device);

  await pressButtons(
    'Explain differently',
    'My screen looks different',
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
  recordUsageEvent(await launchMemberRuntime(device), EVENT);
  await flushPromises();

  const [{ body, headers }] = device.network.listRequests('POST /events');
  expect(body).toEqual({ ...EVENT, at: expect.any(String) });
  expect(headers.Authorization).toBeUndefined();
});

test('nothing is queued while statistics are off', async () => {
  const runtime = await launchRuntime(device);
  updateSettings(runtime, { statsEnabled: false });

  recordUsageEvent(runtime, EVENT);

  expect(runtime.stores.usageEvents.getState().events).toEqual([]);
});

test('switching statistics off empties the queue', async () => {
  const runtime = await launchRuntime(device);
  device.network.setOnline(false);
  recordUsageEvent(runtime, EVENT);

  updateSettings(runtime, { statsEnabled: false });

  expect(runtime.stores.usageEvents.getState().events).toEqual([]);
});

test('nothing is sent if the stored choice is unreadable', async () => {
  device.keyValueStorage.values.set('settings', '{');

  recordUsageEvent(await launchRuntime(device), EVENT);
  await flushPromises();

  expect(device.server.events).toEqual([]);
});

test('the queue is bounded', async () => {
  const runtime = await launchRuntime(device);
  device.network.setOnline(false);
  for (let count = 0; count <= MAX_QUEUED_EVENT_COUNT; count += 1) {
    recordUsageEvent(runtime, EVENT);
  }

  await reconnectDevice(device);

  expect(device.server.events).toHaveLength(MAX_QUEUED_EVENT_COUNT);
});
