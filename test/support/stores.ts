import { createStores } from '../../src/store/createStores';
import { applyGuideChanges } from '../../src/utils/pendingChanges';
import { PHONE_E164, SIGN_IN_CODE } from './FakeServer';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the stores and their sync without any screen, and kills any earlier launch. */
export async function launchStores(device) {
  const stores = createStores(device.createServices());
  await stores.loadStores();
  stores.startSync();
  await flushPromises();
  return stores;
}

export async function launchMemberStores(device, phoneE164 = PHONE_E164) {
  const stores = await launchStores(device);
  await stores.session.getState().signIn(phoneE164, SIGN_IN_CODE);
  await flushPromises();
  return stores;
}

/** Returns the records that screens show. */
export function getMemberGuides(stores) {
  const state = stores.memberGuides.getState();
  return applyGuideChanges(state, state.pendingChanges);
}

export async function reconnectDevice({ network }) {
  network.clearFaults();
  network.setOnline(false);
  network.setOnline(true);
  await flushPromises();
}
