import * as fc from 'fast-check';

import { buildGuides } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import {
  getMemberGuides,
  launchMemberStores,
  launchStores,
  reconnectDevice,
} from '../support/stores';

const guides = buildGuides(3);

const OPERATIONS = {
  moveToStep({ stores, expected }, guide, stepIndex) {
    stores.memberGuides.getState().moveToStep(guide, stepIndex);
    expected.stepsByGuideId[guide.id] = stepIndex;
  },
  saveGuide({ stores, expected }, guide) {
    stores.memberGuides.getState().saveGuide({ guide, organisation: guide.organisation });
    expected.savedIds.add(guide.id);
  },
  unsaveGuide({ stores, expected }, guide) {
    stores.memberGuides.getState().unsaveGuide(guide.id);
    expected.savedIds.delete(guide.id);
  },
  async restartApp(context) {
    context.stores = await launchStores(context.device);
  },
  disconnectNetwork: ({ device }) => device.network.setOnline(false),
  reconnectNetwork: ({ device }) => reconnectDevice(device),
  dropResponses: ({ device }) => device.network.dropResponses(''),
  delayResponses: ({ device }) => device.network.delayResponses('', 1_000),
};

const commandArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  guideIndex: fc.nat(guides.length - 1),
  stepIndex: fc.integer({ min: 1, max: 6 }),
  pauseMs: fc.constantFrom(0, 600, 1_500, 10_000),
});

function summariseRecords(progressRecords, savedGuides) {
  const stepEntries = progressRecords.map((record) => [record.guideId, record.currentStep]);
  return {
    stepsByGuideId: Object.fromEntries(stepEntries),
    savedIds: new Set(savedGuides.map((record) => record.guideId)),
  };
}

async function checkConvergence(commands) {
  jest.clearAllTimers();
  const device = createDevice(...guides);
  const expected = { stepsByGuideId: {}, savedIds: new Set() };
  const context = { device, expected, stores: await launchMemberStores(device) };
  for (const { operationName, guideIndex, stepIndex, pauseMs } of commands) {
    await OPERATIONS[operationName](context, guides[guideIndex], stepIndex);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }

  await reconnectDevice(device);
  await jest.advanceTimersByTimeAsync(60_000);

  const { progressRecords, savedGuides } = getMemberGuides(context.stores);
  const { progress, saved } = device.server.getAccount();
  expect(summariseRecords(progressRecords, savedGuides)).toEqual(expected);
  expect(summariseRecords(Object.values(progress), Object.values(saved))).toEqual(expected);
}

test('after any commands and a reconnect, device and server hold the last actions', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(commandsArbitrary, checkConvergence), { seed: 1, numRuns: 150 });
});
